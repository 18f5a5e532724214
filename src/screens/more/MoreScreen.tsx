import { Page } from '@/components/Page';

export const MoreScreen = () => <Page>{null}</Page>;
