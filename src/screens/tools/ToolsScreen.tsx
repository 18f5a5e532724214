import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { openCalculator } from '@/actions/calculators';
import { CALCULATORS, findCalculator } from '@/calculators';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { PAGE_CONTENT_CLASSES } from '@/components/PageScroll';
import { SplitView } from '@/components/SplitView';
import {
  CalculatorList,
  type CalculatorListProps,
} from '@/components/tools/CalculatorList';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AdBanner } from '../ads/AdBanner';
import { NotFoundScreen } from '../root/NotFoundScreen';
import { CalculatorPane } from './CalculatorPane';
import { useCalculatorStores } from './useCalculatorStores';

const ListPane = (listProps: CalculatorListProps) => {
  const { t } = useTranslation();
  // Reading ahead lets the first calculator open without a spinner.
  useCalculatorStores();
  return (
    <>
      <PageHeader title={t('calculators.title')} />
      <ScrollView contentContainerClassName={PAGE_CONTENT_CLASSES}>
        <CalculatorList {...listProps} />
        <AdBanner />
      </ScrollView>
    </>
  );
};

interface ToolsPageProps {
  /** The route parameter that holds the calculator's id. */
  parameterName: 'calculatorId' | 'selectedId';
}

/** Shows the list, a calculator, or both. */
const ToolsPage = ({ parameterName }: ToolsPageProps) => {
  const parameters = useLocalSearchParams<Record<string, string>>();
  const calculatorId = parameters[parameterName];
  const { isWide, isShort } = useWindowLayout();
  const calculator = findCalculator(calculatorId);
  if (calculatorId && !calculator) return <NotFoundScreen />;

  // A phone in landscape needs the width to keep the result beside the form.
  if (isWide && !isShort) {
    const selected = calculator ?? CALCULATORS[0];
    return (
      <Page>
        <SplitView
          list={
            <ListPane
              selectedId={selected.id}
              onSelect={(id) => router.setParams({ [parameterName]: id })}
            />
          }
          detail={<CalculatorPane calculator={selected} />}
        />
      </Page>
    );
  }
  return (
    <Page>
      {calculator ? (
        <CalculatorPane
          calculator={calculator}
          onBack={() => router.dismissTo('/tools')}
        />
      ) : (
        <ListPane onSelect={openCalculator} />
      )}
    </Page>
  );
};

/** Ignores `calculatorId`, which the router also gives to the list below a calculator. */
export const ToolsScreen = () => <ToolsPage parameterName="selectedId" />;

export const CalculatorScreen = () => (
  <ToolsPage parameterName="calculatorId" />
);
