import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_CODE_POINTS } from '../../../domain/widgetConfig';
import TextField from '../../common/TextField';
import ThemedText from '../../common/ThemedText';
import type { DraftEditor } from './useWidgetDraft';

type Props = { editor: DraftEditor };

/** Sets no `maxLength`, which counts UTF-16 units and would cut pasted text without a message. */
export default function TitleField({ editor }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, isTitleInvalid, updateDraft } = editor;
  const errorMessage = t('configurator.look.titleTooLong', { max: MAX_TITLE_CODE_POINTS });
  return (
    <TextField
      label={t('configurator.look.title')}
      placeholder={t('configurator.look.titlePlaceholder')}
      value={draft.title}
      onChangeText={title => updateDraft({ title })}
      returnKeyType="done"
      error={isTitleInvalid ? errorMessage : undefined}
      trailing={
        <ThemedText variant="bodySmall" color={isTitleInvalid ? 'negative' : 'textTertiary'}>
          {`${[...draft.title].length}/${MAX_TITLE_CODE_POINTS}`}
        </ThemedText>
      }
    />
  );
}
