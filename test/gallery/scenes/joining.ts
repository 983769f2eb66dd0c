import { STEPS } from '@/domain/application/steps';

import { applicant, drafter, newcomer, removed } from '../extras';
import type { Scene } from '../scene';
import { choosePhoto, fill, press, see } from '../steps';

// prettier-ignore
export const JOINING: Scene[] = [
  [null, '/welcome', 'welcome'],
  [null, '/phone', fill('Phone number', '555'), press('Send code'), 'phone', press(/^Country/), 'countries'],
  [null, '/code?to=1 404 555 0199', 'code'],
  [newcomer, '/', 'first-step', fill('First name', 'Adjoa'), press('Continue'), see('born'), press('Continue'), 'step-refused'],
  [drafter, '/', 'step-name', ...STEPS.slice(1).flatMap((step) => [press('Continue'), `step-${step}`])],
  ['Simone', '/application/prompts', 'edit-prompts', press(/^Change the prompt/), 'prompt-picker'],
  ['Simone', '/waitlist', 'status', press(/See all steps/), 'strength'],
  ['Noelle', '/waitlist', 'changes-requested', '/application', 'application'],
  ['Simone', '/invitation', fill('Invitation code', '7KQM'), press('Add to my application'), 'invitation'],
  ['Darius', '/invitation', 'vouched'],
  [applicant, '/selfie', 'selfie', press('Show my pose'), see('minutes left'), 'selfie-pose',
    choosePhoto('Open the camera', 'woman-01-c'), see('Send to the committee'), 'selfie-taken',
    press('Send to the committee'), see('It’s with the committee'), 'selfie-sent'],
  ['Vince', '/closed', 'rejected', press('Sign out'), 'sign-out'],
  [removed, '/closed', 'removed'],
];
