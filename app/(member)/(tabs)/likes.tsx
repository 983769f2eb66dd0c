export { Curtain as default } from '@/components/shell/Curtain';
