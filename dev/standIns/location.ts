import type { LocationDevice } from '@/services/device/location';

export const locationDevice: LocationDevice = {};
