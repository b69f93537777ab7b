import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DistanceChoice } from '@/features/distance';
import {
  Button,
  ChoiceChips,
  Column,
  flex,
  Hint,
  MoneyField,
  Row,
  Sheet,
  useContractForm,
  usePicked,
} from '@/shared/ui';
import { CurrencyButton } from '../CurrencyButton';
import { typeChoices } from '../labels';
import { refinementsForm, typedRefinements, type Refinements } from './refinements';

interface FilterSheetProps {
  applied: Refinements;
  onApply: (refinements: Refinements) => void;
  onClose: () => void;
}

export function FilterSheet({ applied, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation('market');
  const form = useContractForm(refinementsForm, { defaultValues: typedRefinements(applied) });
  const [type, km] = [usePicked(form, 'type'), usePicked(form, 'km')];
  const currency = usePicked(form, 'currency', ['minPrice', 'maxPrice']);
  const apply = () => void form.handleSubmit(onApply)();

  return (
    <Sheet
      title={t('filters.title')}
      onClose={onClose}
      action={{ label: t('filters.reset'), onPress: () => form.reset(typedRefinements({})) }}
      footer={<Button label={t('filters.apply')} onPress={apply} />}
    >
      <ChoiceChips
        label={t('fields.type')}
        options={[{ value: null, label: t('all') }, ...typeChoices()]}
        {...type}
      />
      <Column gap="xs">
        <Row wrap gap="md" style={styles.range}>
          {(['minPrice', 'maxPrice'] as const).map((name) => (
            <MoneyField
              key={name}
              form={form}
              name={name}
              label={t(`filters.${name}`)}
              currency={currency.value}
              onCurrencyChange={currency.onChange}
              onSubmitEditing={apply}
              style={styles.bound}
            />
          ))}
        </Row>
        <Row>
          <Hint style={flex.fill}>{t('filters.oneCurrency')}</Hint>
          <CurrencyButton {...currency} />
        </Row>
      </Column>
      <DistanceChoice {...km} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  range: { alignItems: 'flex-start' },
  bound: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
