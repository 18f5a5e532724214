import { Page } from '@/components/Page';

export const ToolsScreen = () => <Page>{null}</Page>;
