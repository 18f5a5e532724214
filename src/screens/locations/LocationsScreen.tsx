import { Page } from '@/components/Page';

export const LocationsScreen = () => <Page>{null}</Page>;
