import { Page } from '@/components/Page';

export const SkyScreen = () => <Page>{null}</Page>;
