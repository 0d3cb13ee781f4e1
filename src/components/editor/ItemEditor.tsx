import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { FormikProvider, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useStore } from 'react-redux';
import { toFormikValidate } from 'zod-formik-adapter';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { ItemDetail } from '@/api/generated';
import { OwnItemStatus } from '@/components/detail/OwnItemStatus';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StepProgress } from '@/components/ui/StepProgress';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useAppDispatch } from '@/store/hooks';
import { NEW_ITEM_DRAFT_ID } from '@/store/itemDraftsSlice';
import { discardDraft } from '@/store/itemDraftThunks';
import type { RootState } from '@/store/types';
import {
  type DraftPhoto,
  EMPTY_ITEM_VALUES,
  getItemValues,
  type ItemValues,
  listFileNames,
} from '@/utils/itemValues';

import { DetailsFields } from './DetailsFields';
import { EditImpactSheet } from './EditImpactSheet';
import { EditorFooter } from './EditorFooter';
import { createItemSchema, STEPS } from './itemSchema';
import { PhotosField } from './PhotosField';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { TradeStep } from './TradeStep';
import { useItemDraft } from './useItemDraft';
import { useItemSaving } from './useItemSaving';
import { usePhotoPicker } from './usePhotoPicker';
import { usePhotoUploads } from './usePhotoUploads';
import { ValueStep } from './ValueStep';

/** The fields whose errors are visible at the top of their step, also on a small phone. */
const TOP_FIELDS = new Set<keyof ItemValues>(['photos', 'title', 'band', 'wantedCategoryIds']);

function getSubmitLabelKey(item: ItemDetail | undefined) {
  if (item === undefined) {
    return 'editor.publish';
  }
  return item.state === 'rejected' ? 'editor.resubmit' : 'editor.saveChanges';
}

interface ItemEditorProps {
  /** The item to edit. Undefined for a new item. */
  item?: ItemDetail;
  onSaved: (item: ItemDetail) => void;
  /** Must remount the editor, which reads its draft only once. */
  onDraftDiscarded: () => void;
}

export function ItemEditor({ item, onSaved, onDraftDiscarded }: ItemEditorProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const isFocused = useIsFocused();
  const { draftPhotos } = useAdapters();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const draftId = item?.id ?? NEW_ITEM_DRAFT_ID;
  const [restoredDraft] = useState(() => store.getState().itemDrafts.draftById[draftId]);
  const [savedValues] = useState(() => (item ? getItemValues(item) : EMPTY_ITEM_VALUES));
  const [itemId] = useState(() => item?.id ?? restoredDraft?.itemId ?? randomUUID());
  const [stepIndex, setStepIndex] = useState(restoredDraft?.stepIndex ?? 0);
  const isLastStep = stepIndex === STEPS.length - 1;

  const schema = createItemSchema(t, item);
  const form = useFormik<ItemValues>({
    initialValues: restoredDraft?.values ?? savedValues,
    validate: toFormikValidate<unknown>(schema),
    onSubmit: (submittedValues): Promise<void> => saving.submit(schema.parse(submittedValues)),
  });
  const { values } = form;
  const hasDraft = useItemDraft(draftId, { itemId, stepIndex, values }, savedValues);
  const uploads = usePhotoUploads(itemId, values.photos);
  const picker = usePhotoPicker((fileName) => {
    const photo: DraftPhoto = { source: 'device', id: fileName };
    void form.setValues((current) => ({ ...current, photos: [...current.photos, photo] }));
  });
  const saving = useItemSaving({
    itemId,
    isEdit: item !== undefined,
    fileNames: listFileNames(values.photos),
    resolvePhotoKeys: uploads.resolvePhotoKeys,
    onSaved(savedItem) {
      dispatch(discardDraft(draftId));
      onSaved(savedItem);
    },
  });

  function showStep(index: number) {
    Keyboard.dismiss();
    setStepIndex(index);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  async function handleContinue() {
    const errors = await form.validateForm();
    const invalidStep = STEPS.slice(0, stepIndex + 1).find(({ fields }) =>
      fields.some((field) => field in errors),
    );
    if (invalidStep) {
      invalidStep.fields.forEach((field) => void form.setFieldTouched(field, true, false));
      showStep(STEPS.indexOf(invalidStep));
      if (!invalidStep.fields.some((field) => field in errors && TOP_FIELDS.has(field))) {
        scrollRef.current?.scrollToEnd();
      }
    } else if (isLastStep) {
      await form.submitForm();
    } else {
      showStep(stepIndex + 1);
    }
  }

  function getPhotoUrl({ source, id }: DraftPhoto): string | null {
    if (source === 'device') {
      return draftPhotos.getPhotoUri(id);
    }
    return item?.photos.find(({ key }) => key === id)?.thumbnailUrl ?? null;
  }

  function handleDiscard() {
    dispatch(discardDraft(draftId));
    onDraftDiscarded();
  }

  const showPreviousStep = stepIndex > 0 ? () => showStep(stepIndex - 1) : undefined;
  useHardwareBack(isFocused && stepIndex > 0, () => showStep(stepIndex - 1));
  const [coverUrl = null] = values.photos.map(getPhotoUrl);

  return (
    <FormikProvider value={form}>
      <ScrollScreen
        scrollRef={scrollRef}
        contentClassName="gap-3.5 p-4"
        header={
          <ScreenHeader
            title={t(item ? 'editor.editTitle' : 'editor.addTitle')}
            leading="close"
            detail={hasDraft ? t('editor.draft.saved') : undefined}
          />
        }
        footer={
          <EditorFooter
            continueLabel={t(isLastStep ? getSubmitLabelKey(item) : 'common.next')}
            onContinue={handleContinue}
            onBack={showPreviousStep}
            saveError={isLastStep ? saving.error : null}
            isPreparingPhotos={picker.pendingCount > 0}
            isSaving={form.isSubmitting}
          />
        }
      >
        <StepProgress
          labels={STEPS.map(({ name }) => t(`editor.steps.${name}`))}
          currentIndex={stepIndex}
        />
        {hasDraft && stepIndex === restoredDraft?.stepIndex && (
          <RestoredDraftNotice onDiscard={handleDiscard} />
        )}
        {stepIndex === 0 && (
          <>
            {item?.state === 'rejected' && <OwnItemStatus item={item} />}
            <PhotosField picker={picker} uploads={uploads} getPhotoUrl={getPhotoUrl} />
            <DetailsFields />
          </>
        )}
        {stepIndex === 1 && <ValueStep />}
        {isLastStep && <TradeStep coverUrl={coverUrl} isModeFixed={Boolean(item?.offerCount)} />}
      </ScrollScreen>
      {saving.impact && (
        <EditImpactSheet
          open={saving.isConfirming}
          onClose={saving.closeConfirmation}
          impact={saving.impact}
          onConfirm={() => saving.confirm(schema.parse(values))}
        />
      )}
    </FormikProvider>
  );
}
