export { SessionGate as default } from '@/components/shell/SessionGate';

export const unstable_settings = { anchor: '(tabs)' };
