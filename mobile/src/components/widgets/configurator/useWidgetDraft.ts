import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { WidgetAppearance } from '../../../domain/widgetConfig';
import type { PlacedWidget } from '../../../platform/WidgetHost';
import { selectDisplayedConfig } from '../../../store/widgets/selectors';
import { recordDraftClosed, recordDraftOpened } from '../../../store/widgets/widgetSessionSlice';
import { runIsolated } from '../../../tasks/core/runIsolated';
import { deleteUnusedPhotos } from '../../../tasks/widgets/widgetPhotos';
import {
  createWidgetDraft,
  widgetDraftSchema,
  type WidgetDraft,
} from '../../../widgets/widgetDrafts';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';

export type DraftEditor = {
  draft: WidgetDraft;
  isDirty: boolean;
  isTitleInvalid: boolean;
  updateDraft: (changes: Partial<WidgetDraft>) => void;
  updateAppearance: (changes: Partial<WidgetAppearance>) => void;
};

/** Holds the unsaved config of `widget` in memory. Unmounting deletes the photos left unsaved. */
export function useWidgetDraft({ widgetId, providerStyle }: PlacedWidget): DraftEditor {
  const dispatch = useAppDispatch();
  const savedConfig = useAppSelector(state => selectDisplayedConfig(state, widgetId));
  const { control, formState, getValues, setValues, watch } = useForm<WidgetDraft>({
    defaultValues: { ...createWidgetDraft(providerStyle, widgetId), ...savedConfig },
    resolver: zodResolver(widgetDraftSchema),
  });
  const { fieldState: titleState } = useController({ control, name: 'title' });

  useEffect(() => {
    dispatch(recordDraftOpened());
    return () => {
      dispatch(recordDraftClosed());
      void dispatch(runIsolated([deleteUnusedPhotos()]));
    };
  }, [dispatch]);

  // The title is the only field whose control can produce an invalid value.
  const updateDraft = (changes: Partial<WidgetDraft>): void =>
    setValues(changes, { shouldDirty: true, shouldValidate: 'title' in changes });

  return {
    draft: watch(),
    isDirty: formState.isDirty,
    isTitleInvalid: titleState.invalid,
    updateDraft,
    updateAppearance: changes =>
      updateDraft({ appearance: { ...getValues('appearance'), ...changes } }),
  };
}
