export { default } from '@/settings.example.json';
