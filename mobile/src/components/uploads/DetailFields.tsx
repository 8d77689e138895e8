import type { RouteDetails } from '@running-routes/core/contract';
import type { LatLng } from '@running-routes/core/geo';
import { useEffect, type ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { usePlaceLabel } from '../../hooks/places';
import { useText } from '../../i18n';
import { FormField } from '../forms/FormField';
import { SwitchRow } from '../ui';

interface Props {
  form: UseFormReturn<RouteDetails>;
  /** Sent to the server at once, to suggest the place. */
  placeAt: LatLng | undefined;
}

export function DetailFields({ form, placeAt }: Props): ReactElement {
  const { control, getValues, resetField, setFocus } = form;
  const { common, uploads: words } = useText();
  const suggestion = usePlaceLabel(placeAt).data?.placeName;

  useEffect(() => {
    // As the field's default, the suggestion does not count as something typed.
    if (suggestion && !getValues('placeName'))
      resetField('placeName', { defaultValue: suggestion });
  }, [suggestion, getValues, resetField]);

  return (
    <>
      <FormField
        control={control}
        name="title"
        label={words.title}
        placeholder={words.titleExample}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      />
      <FormField
        control={control}
        name="description"
        label={words.description}
        placeholder={words.descriptionExample}
        multiline
      />
      <FormField
        control={control}
        name="placeName"
        label={words.place}
        placeholder={words.placeExample}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="isLoop"
        render={({ field }) => (
          <SwitchRow label={common.loop} value={field.value} onChange={field.onChange} />
        )}
      />
    </>
  );
}
