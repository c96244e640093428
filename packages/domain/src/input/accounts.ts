import { utf8ToBytes } from '@noble/hashes/utils';
import type { InferType } from 'yup';
import { LIMITS } from '../limits';
import { PAPERS, ROLES } from '../model';
import { localNameOf } from '../time-zones';
import {
  because,
  choice,
  email,
  exactText,
  flag,
  form,
  group,
  keptText,
  list,
  lowerCaseText,
  optionalChoice,
  optionalText,
  reference,
  REQUIRED,
  requiredText,
  text,
  valuesSeen,
  whole,
  withoutInvisible
} from './fields';

const anyPassword = () => exactText().required(REQUIRED);

/** bcrypt reads no further than 72 bytes, so a longer password is refused rather than cut. */
const newPassword = () =>
  anyPassword()
    .min(LIMITS.passwordMin, because('password_short', { min: LIMITS.passwordMin }))
    .test({
      message: because('password_long', { max: LIMITS.passwordBytes }),
      test: (value) => utf8ToBytes(value ?? '').length <= LIMITS.passwordBytes
    });

/** Where a device says that it is. A zone or region that the server does not know is ignored, and stops no sign-in. */
const device = () => group({ timeZone: optionalText(), region: optionalText() }).default(undefined).optional();

export const loginSchema = form({ email: lowerCaseText(), password: anyPassword(), device: device() });

export const acceptInviteSchema = form({
  email: email(),
  code: requiredText(),
  password: newPassword(),
  name: optionalText()
});

export const setupSchema = acceptInviteSchema.shape({ name: requiredText(), device: device() });
export const changePasswordSchema = form({ currentPassword: anyPassword(), password: newPassword() });
export const profileSchema = form({ name: keptText(), pushToken: optionalText(LIMITS.line) });

const assignment = { role: optionalChoice(ROLES), dealerId: optionalText(LIMITS.code).transform(withoutInvisible) };
export const inviteSchema = form({ email: email(), name: optionalText(), ...assignment });
export const editUserSchema = form({
  email: email().optional(),
  name: keptText(),
  ...assignment,
  active: flag(),
  was: valuesSeen()
});

/** With `keepSession`, admins who reset their own password stay signed in where they asked, and so can read the code. */
export const resetSchema = form({ keepSession: flag() });

const isTimeZone = (timeZone: string | undefined) => timeZone === undefined || localNameOf(timeZone) !== undefined;

export const settingsSchema = form({
  companyName: text(),
  companyAddress: text(LIMITS.paragraph),
  claimBusinessDays: whole(1, 365),
  claimFilingMonths: whole(1, 60),
  claimAcknowledgeDays: whole(1, 365),
  claimAnswerDays: whole(1, 730),
  warrantyMonths: whole(1, 240).nullable(),
  warrantyMonthsFromDispatch: whole(1, 240).nullable(),
  servicePhone: text(LIMITS.code),
  timeZone: keptText(LIMITS.code).test({ message: because('invalid'), test: isTimeZone }),
  paper: choice(PAPERS),
  was: valuesSeen()
});

/** With no ids, the whole inbox is marked as read. */
export const readNotificationsSchema = form({ ids: list(reference().required(REQUIRED), LIMITS.pageMax) });

export const receiptsSchema = form({
  keys: list(reference().required(REQUIRED), LIMITS.receiptKeys).required(REQUIRED)
});

export type DevicePlace = NonNullable<InferType<typeof loginSchema>['device']>;
export type InviteInput = InferType<typeof inviteSchema>;
export type ResetInput = InferType<typeof resetSchema>;
export type SettingsInput = InferType<typeof settingsSchema>;
export type EditUserInput = InferType<typeof editUserSchema>;

const RUNS = '01234567890 09876543210';
const isEasilyGuessed = (pin: string) => new Set(pin).size === 1 || RUNS.includes(pin);

/** A PIN for one shared device. It never reaches the server, which only checks the password. */
export const newPinSchema = form({
  currentPassword: exactText().required(REQUIRED),
  pin: exactText()
    .required(REQUIRED)
    .matches(/^\d{4,8}$/, { message: because('pin_format'), excludeEmptyString: true })
    .test({ message: because('pin_easy'), test: (pin) => !pin || pin.length < 4 || !isEasilyGuessed(pin) })
});
