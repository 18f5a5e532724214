export { CalculatorScreen as default } from '@/screens/tools/ToolsScreen';
