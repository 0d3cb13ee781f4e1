import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConditionChips } from '@/components/item/ConditionChips';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { TextLink } from '@/components/ui/TextLink';

import { CategoryField } from './CategoryField';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from './itemSchema';
import { useItemField } from './useItemField';

/** The fields of the first step that follow the photos. */
export function DetailsFields() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conditionField = useItemField('condition');

  return (
    <>
      <FormTextField
        name="title"
        label={t('editor.details.title')}
        placeholder={t('editor.details.titlePlaceholder')}
        maxCodePoints={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      <CategoryField />
      <Field label={t('editor.details.condition')} error={conditionField.error}>
        <ConditionChips value={conditionField.value} onSelect={conditionField.setValue} />
      </Field>
      <FormTextField
        name="description"
        label={t('editor.details.description')}
        placeholder={t('editor.details.descriptionPlaceholder')}
        maxCodePoints={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <TextLink
        label={t('editor.details.prohibitedLink')}
        onPress={() => navigation.navigate('ProhibitedItems')}
        className="-my-2 self-start"
      />
    </>
  );
}
