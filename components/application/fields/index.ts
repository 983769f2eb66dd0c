import type { ComponentType } from 'react';
import type { Step } from '@/domain/application/steps';
import type { StepForm } from '@/hooks/application/useStepForm';
import { BirthdateField } from './BirthdateField';
import { CityField } from './CityField';
import { GenderField, SeekingField } from './GenderFields';
import { PhotosField } from './PhotosField';
import { PromptsField } from './PromptsField';
import { AboutField, EducationField, JobField, NameField } from './TextFields';

/** Each step's fields, for the application and for the profile's editor alike. */
export const FIELDS: Record<Step, ComponentType<StepForm>> = {
  name: NameField,
  birthdate: BirthdateField,
  gender: GenderField,
  seeking: SeekingField,
  city: CityField,
  job: JobField,
  education: EducationField,
  about: AboutField,
  prompts: PromptsField,
  photos: PhotosField,
};
