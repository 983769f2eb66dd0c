import { routes as apple } from '@/dev/apple/routes';
import { routes as billing } from '@/dev/billing/routes';
import { routes as deviceMedia } from '@/dev/media/device/routes';
import { routes as diskMedia } from '@/dev/media/disk/routes';
import { routes as push } from '@/dev/push/routes';
import { routes as sms } from '@/dev/sms/routes';

export const PROVIDER_ROUTES = [apple, billing, deviceMedia, diskMedia, push, sms];
