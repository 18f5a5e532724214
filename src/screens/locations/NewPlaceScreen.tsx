import { Page } from '@/components/Page';

export const NewPlaceScreen = () => <Page>{null}</Page>;
