// A build points each of these modules at the folder that the settings name, or leaves it empty.

declare module '@settings' {
  const settings: import('@/domain/settings').Settings;
  export default settings;
}

declare module '@provider/billing/app' {
  export const provider: import('@/services/providers/billing').Billing | undefined;
}
declare module '@provider/media/app' {
  export const provider: import('@/services/providers/interfaces').MediaStore | undefined;
}
declare module '@provider/push/app' {
  export const provider: import('@/services/providers/interfaces').Push | undefined;
}
declare module '@provider/apple/app' {
  export const provider: import('@/services/providers/interfaces').AppleSheet | undefined;
}
declare module '@provider/overlay/app' {
  export const provider: import('react').ComponentType | undefined;
}

declare module '@provider/billing/server' {
  export const provider: import('@/functions/providers/billing').BillingServer | undefined;
}
declare module '@provider/media/server' {
  export const provider: import('@/functions/providers/interfaces').MediaServer | undefined;
}
declare module '@provider/push/server' {
  export const provider: import('@/functions/providers/interfaces').PushServer | undefined;
}
declare module '@provider/sms/server' {
  export const provider: import('@/functions/providers/interfaces').Sms | undefined;
}
declare module '@provider/apple/server' {
  export const provider: import('@/functions/providers/interfaces').AppleAccount | undefined;
}
