import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { DEFAULT_QUIET_HOURS, type QuietHours } from '../../domain/quietHours';
import LinkRow from '../common/LinkRow';
import RowGroup from '../common/RowGroup';
import ThemedText from '../common/ThemedText';
import ToggleRow from '../common/ToggleRow';
import { useLocalization } from '../hooks/storeHooks';
import { formatMinuteOfDay } from './describeRefresh';
import QuietHoursTimeline from './QuietHoursTimeline';
import QuietTimeSheet from './QuietTimeSheet';

const TIME_FIELDS = [
  { fieldName: 'startMinute', icon: Moon },
  { fieldName: 'endMinute', icon: Sunrise },
] as const;

type Props = {
  quietHours: QuietHours | null;
  /** Resolves to false when saving failed. */
  onSave: (quietHours: QuietHours | null) => Promise<boolean>;
};

export default function QuietHoursCard({ quietHours, onSave }: Props): ReactElement {
  const { t, formatter } = useLocalization();
  const [editedField, setEditedField] = useState<keyof QuietHours | null>(null);
  const [lastQuietHours, setLastQuietHours] = useState(DEFAULT_QUIET_HOURS);

  function handleToggle(isOn: boolean): void {
    setLastQuietHours(quietHours ?? lastQuietHours);
    void onSave(isOn ? lastQuietHours : null);
  }

  return (
    <>
      <RowGroup>
        <ToggleRow
          title={t('refresh.quietHours.toggle')}
          subtitle={t('refresh.quietHours.description')}
          isOn={quietHours !== null}
          onChange={handleToggle}
        />
        {quietHours &&
          TIME_FIELDS.map(({ fieldName, icon }) => (
            <LinkRow
              key={fieldName}
              icon={icon}
              title={t(`refresh.quietHours.${fieldName}.label`)}
              onPress={() => setEditedField(fieldName)}
            >
              <ThemedText variant="titleMedium">
                {formatMinuteOfDay(formatter, quietHours[fieldName])}
              </ThemedText>
            </LinkRow>
          ))}
        {quietHours && <QuietHoursTimeline quietHours={quietHours} />}
      </RowGroup>
      {quietHours && editedField !== null && (
        <QuietTimeSheet
          quietHours={quietHours}
          fieldName={editedField}
          onSave={onSave}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
