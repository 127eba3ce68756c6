import type { PhotoDevice } from '@/services/device/photos';

export const photoDevice: PhotoDevice = {};
