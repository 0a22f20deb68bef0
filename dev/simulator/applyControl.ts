import { exchangeIdSchema } from '@goldwick/market-data';
import { z } from 'zod';
import { SIMULATED_FAILURES, type SimulatorControls } from './SimulatorControls';

const coinSchema = z.string().regex(/^[\p{L}\p{N}]+$/u);
const priceParametersSchema = z.tuple([coinSchema, z.number().positive().nullable()]);
const clockParametersSchema = z.tuple([z.number()]);
const failureParametersSchema = z.tuple([exchangeIdSchema, z.enum(SIMULATED_FAILURES).nullable()]);
const listingParametersSchema = z.tuple([exchangeIdSchema, coinSchema, z.number().optional()]);
const tokenParametersSchema = z.tuple([exchangeIdSchema, coinSchema]);

/** Executes `POST /control/<name>`. Throws when `name` or `parameters` is invalid. */
export function applyControl(controls: SimulatorControls, name: string, parameters: unknown): void {
  switch (name) {
    case 'setPrice':
      return controls.setPrice(...priceParametersSchema.parse(parameters));
    case 'setClockOffset':
      return controls.setClockOffset(...clockParametersSchema.parse(parameters));
    case 'setFailure':
      return controls.setFailure(...failureParametersSchema.parse(parameters));
    case 'listToken':
      return controls.listToken(...listingParametersSchema.parse(parameters));
    case 'delistToken':
      return controls.delistToken(...tokenParametersSchema.parse(parameters));
    default:
      throw new Error(`Unknown simulator control ${name}`);
  }
}
