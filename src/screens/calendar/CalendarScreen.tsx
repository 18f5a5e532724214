import { Page } from '@/components/Page';

export const CalendarScreen = () => <Page>{null}</Page>;
