import { EXCHANGE_IDS, type ExchangeId } from '@goldwick/market-data';
import { useState, type ReactElement } from 'react';
import { parseDecimalInput } from '../../../mobile/src/domain/numbers/parseDecimalInput';
import { callBackendControl } from '../../backend/BackendControls';
import {
  callSimulatorControl,
  SIMULATED_FAILURES,
  type SimulatedFailure,
} from '../../simulator/SimulatorControls';
import type { PreviewHost } from '../host/PreviewHost';
import ControlPanel from './ControlPanel';
import SelectControl from './SelectControl';

const FAILURE_OPTIONS = ['none', ...SIMULATED_FAILURES] as const;

type Props = { host: PreviewHost };

export default function MarketControls({
  host: { simulatorUrl, backendUrl },
}: Props): ReactElement {
  const [coinText, setCoinText] = useState('BTC');
  const [priceText, setPriceText] = useState('70,050');
  const [exchange, setExchange] = useState<ExchangeId>('binance');
  const [failures, setFailures] = useState<Partial<Record<ExchangeId, SimulatedFailure | 'none'>>>(
    {},
  );
  const coin = coinText.trim().toUpperCase();
  const price = parseDecimalInput(priceText, 'en')?.toNumber() ?? 0;

  async function listToken(): Promise<void> {
    await callSimulatorControl(simulatorUrl, 'listToken', exchange, coin);
    await callBackendControl(backendUrl, 'checkListings');
  }

  function changeFailure(failure: SimulatedFailure | 'none'): void {
    setFailures({ ...failures, [exchange]: failure });
    void callSimulatorControl(
      simulatorUrl,
      'setFailure',
      exchange,
      failure === 'none' ? null : failure,
    );
  }

  return (
    <ControlPanel title="Exchanges">
      <div className="row">
        <label>
          Coin
          <input value={coinText} onChange={event => setCoinText(event.target.value)} />
        </label>
        <label>
          USD price
          <input value={priceText} onChange={event => setPriceText(event.target.value)} />
        </label>
        <button
          disabled={price === 0}
          onClick={() => callSimulatorControl(simulatorUrl, 'setPrice', coin, price)}
        >
          Set price
        </button>
        <button onClick={() => callSimulatorControl(simulatorUrl, 'setPrice', coin, null)}>
          Release price
        </button>
      </div>
      <div className="row">
        <SelectControl
          label="Exchange"
          values={EXCHANGE_IDS}
          value={exchange}
          onChange={setExchange}
        />
        <button onClick={listToken}>List token</button>
        <button onClick={() => callSimulatorControl(simulatorUrl, 'delistToken', exchange, coin)}>
          Delist token
        </button>
        <SelectControl
          label="Failure"
          values={FAILURE_OPTIONS}
          value={failures[exchange] ?? 'none'}
          onChange={changeFailure}
        />
      </div>
    </ControlPanel>
  );
}
