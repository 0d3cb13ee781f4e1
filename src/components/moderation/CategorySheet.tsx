import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toFormikValidate } from 'zod-formik-adapter';

import type { CategoryForm, CategoryResponse } from '@/api/generated';
import { useAddCategoryMutation, useUpdateCategoryMutation } from '@/api/moderation';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { useCategories } from '@/hooks/useCategories';
import { countCodePoints, normalizeSearchText } from '@/utils/text';

import { CATEGORY_ICONS, CategoryIconPicker } from './CategoryIconPicker';

const NAME_FIELDS = ['nameTr', 'nameEn'] as const;
type NameField = (typeof NAME_FIELDS)[number];

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 30;
const NEW_CATEGORY: CategoryForm = {
  nameTr: '',
  nameEn: '',
  icon: CATEGORY_ICONS[0],
  active: true,
};

interface CategorySheetProps extends SheetVisibilityProps {
  /** Omit to add a category. */
  category?: CategoryResponse;
}

export function CategorySheet({ category, open, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  const { query, getCategoryIcon } = useCategories();
  const [addCategory] = useAddCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();
  const otherCategories = query.data?.results.filter(({ id }) => id !== category?.id) ?? [];
  const isNameUnused = (field: NameField, name: string) =>
    otherCategories.every(
      (other) => normalizeSearchText(other[field]) !== normalizeSearchText(name),
    );
  const createNameSchema = (field: NameField) =>
    z
      .string()
      .refine(
        (name) => countCodePoints(name.trim()) >= MIN_NAME_LENGTH,
        t('moderation.categories.nameTooShort', { min: MIN_NAME_LENGTH }),
      )
      .refine(
        (name) => countCodePoints(name.trim()) <= MAX_NAME_LENGTH,
        t('common.tooLong', { max: MAX_NAME_LENGTH }),
      )
      .refine((name) => isNameUnused(field, name), t('errors.category_name_taken'));
  const form = useFormik<CategoryForm>({
    initialValues: category ?? NEW_CATEGORY,
    enableReinitialize: true,
    validate: toFormikValidate<unknown>(
      z.object({ nameTr: createNameSchema('nameTr'), nameEn: createNameSchema('nameEn') }),
    ),
    async onSubmit(categoryForm, { resetForm }) {
      await (
        category
          ? updateCategory({ categoryId: category.id, categoryForm })
          : addCategory({ categoryForm })
      ).unwrap();
      showToast(t('moderation.categories.saved'));
      onClose();
      resetForm();
    },
  });

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t(category ? 'moderation.categories.edit' : 'moderation.categories.add')}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      {NAME_FIELDS.map((name) => (
        <TextField
          key={name}
          label={t(`moderation.categories.${name}`)}
          value={form.values[name]}
          onChangeText={form.handleChange(name)}
          error={form.submitCount > 0 ? form.errors[name] : undefined}
          maxCodePoints={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
      ))}
      {category && (
        <SwitchRow
          label={t('moderation.categories.active')}
          description={t('moderation.categories.activeHint')}
          value={form.values.active}
          onChange={(active) => void form.setFieldValue('active', active)}
          className="px-0"
        />
      )}
      <CategoryIconPicker
        savedIcon={category ? getCategoryIcon(category.id) : CATEGORY_ICONS[0]}
        value={form.values.icon}
        onChange={(icon) => void form.setFieldValue('icon', icon)}
      />
    </Sheet>
  );
}
