import { useFormContext } from 'react-hook-form';

import { FormNumberField, Row } from '../../../components';
import { MACRO_NAMES } from '../../../entries';
import { t } from '../../../i18n';
import { type FigureName, type Figures } from '../meals/mealItems';

function FigureField({ name }: { name: FigureName }) {
  const { control } = useFormContext<Figures<string>>();
  return (
    <FormNumberField
      fill
      control={control}
      name={name}
      label={t(name === 'grams' ? 'foods.form.weight' : `foods.nutrients.${name}`)}
      unit={t(name === 'kcal' ? 'foods.kcal' : 'foods.grams')}
    />
  );
}

/** The fields of `figuresSchema`, for the form of the enclosing `FormProvider`. */
export function FigureFields({ hasWeightField = true }: { hasWeightField?: boolean }) {
  return (
    <>
      <Row align="flex-start">
        <FigureField name="kcal" />
        {hasWeightField && <FigureField name="grams" />}
      </Row>
      <Row align="flex-start">
        {MACRO_NAMES.map((name) => (
          <FigureField key={name} name={name} />
        ))}
      </Row>
    </>
  );
}
