import type { PushGateway } from '@/services/device/push';

export const pushGateway: PushGateway = { register: async () => null, onReceive: () => () => {} };
