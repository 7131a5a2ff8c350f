import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Input } from '../../components/form/Input';
import { Icon } from '../../components/Icon';
import { ListGroupItem } from '../../components/ListGroupItem';
import { Screen, useListContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SettingsRow } from '../../components/SettingsRow';
import { useLocale } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing, useLayout } from '../../theme';
import { getCurrencyName, listCurrencies, searchCurrencies } from './currencySearch';
import { useChangeCurrency } from './useChangeCurrency';

const INITIAL_ROW_COUNT = 20;

export function CurrencyScreen({ navigation }: RootScreenProps<'Currency'>) {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const contentStyle = useListContentStyle();
  const locale = useLocale();
  const { deviceLocale } = useServices();
  const { currency } = useSettings();
  const changeCurrency = useChangeCurrency();
  const [allCodes] = useState(() => listCurrencies([currency, deviceLocale.currency], locale));
  const [query, setQuery] = useState('');
  const codes = searchCurrencies(query, allCodes);

  async function selectCurrency(code: string) {
    if (code === currency || (await changeCurrency(code))) navigation.goBack();
  }

  return (
    <Screen
      layout="fixed"
      width="form"
      header={
        <ScreenHeader title={t('settings.currency.title')} onClose={() => navigation.goBack()} />
      }
    >
      <View style={{ paddingHorizontal: gutter, paddingBottom: spacing.md }}>
        <Input
          icon="magnifying-glass"
          label={t('settings.currency.search')}
          placeholder={t('settings.currency.searchPlaceholder')}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={codes}
        keyExtractor={(code) => code}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={INITIAL_ROW_COUNT}
        renderItem={({ item: code, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === codes.length - 1}>
            <SettingsRow
              role="radio"
              aria-checked={code === currency}
              label={getCurrencyName(code, locale)}
              value={code}
              trailing={<Icon name="check" color={code === currency ? 'accent' : 'transparent'} />}
              onPress={() => void selectCurrency(code)}
            />
          </ListGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnifying-glass"
            tone="neutral"
            title={t('settings.currency.noMatchTitle')}
            message={t('settings.currency.noMatchMessage')}
            action={{ label: t('settings.currency.clearSearch'), onPress: () => setQuery('') }}
          />
        }
      />
    </Screen>
  );
}
