import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../../components/form/ChoiceField';
import { SelectField } from '../../../../components/form/SelectField';
import { QueryBoundary } from '../../../../components/QueryBoundary';
import { allocationSchema } from '../../../../domain/admin/forms';
import { formatExpiry, listFisheryCodes } from '../../../../domain/admin/licences';
import { toNumber } from '../../../../domain/numbers';
import { useAllocateQuota } from '../../../../hooks/useAdminChanges';
import { useQuotaSeasons } from '../../../../hooks/useAdminReads';
import { useReference } from '../../../../hooks/useReference';
import { ChangeSheet } from './ChangeSheet';
import { WeightField } from './fields';

// The order of a category's `seasons`.
const SEASON_NAMES = ['previous', 'current', 'next'];

function findCategory(categories, code) {
  return categories.find((category) => category.code === code);
}

function CategoryField({ licence, categories }) {
  const { t } = useTranslation();
  const fisheryCodes = listFisheryCodes(licence.symbols, useReference().findSymbol);
  const isInFishery = ({ fisheries }) => fisheries.some((code) => fisheryCodes.includes(code));
  const buildOptions = (group, section) =>
    group.map(({ code, name }) => ({ value: code, label: name, section }));
  const options = [
    ...buildOptions(categories.filter(isInFishery), t('admin.quota.ownFisheries')),
    ...buildOptions(
      categories.filter((category) => !isInFishery(category)),
      t('admin.quota.otherFisheries'),
    ),
  ];
  return (
    <SelectField
      name="category"
      label={t('admin.quota.category')}
      icon="fish-outline"
      options={options}
    />
  );
}

function SeasonField({ categories }) {
  const { t } = useTranslation();
  const [code, seasonIndex] = useWatch({ name: ['category', 'seasonIndex'] });
  const season = findCategory(categories, code)?.seasons[seasonIndex];
  const hint =
    season &&
    t('admin.quota.seasonDates', {
      label: season.label,
      startsOn: formatExpiry(season.startsOn),
      endsOn: formatExpiry(season.endsOn),
    });
  const options = SEASON_NAMES.map((name, index) => ({
    value: index,
    label: t(`admin.quota.seasons.${name}`),
  }));
  return (
    <ChoiceField name="seasonIndex" label={t('admin.quota.season')} hint={hint} options={options} />
  );
}

export function AllocationSheet({ licence, onClose }) {
  const { t } = useTranslation();
  const query = useQuotaSeasons();
  const allocateQuota = useAllocateQuota(licence.id);

  function saveAllocation({ category, seasonIndex, allocationKg }) {
    const season = findCategory(query.data.items, category).seasons[seasonIndex].label;
    return allocateQuota({ category, season, allocationKg: toNumber(allocationKg) });
  }

  return (
    <ChangeSheet
      title={t('admin.quota.allocateTitle', { number: licence.number })}
      submitLabel={t('admin.quota.submit')}
      schema={allocationSchema}
      initialValues={{
        category: '',
        seasonIndex: SEASON_NAMES.indexOf('current'),
        allocationKg: '',
      }}
      save={saveAllocation}
      onClose={onClose}
    >
      <QueryBoundary query={query}>
        {({ items }) => (
          <>
            <CategoryField licence={licence} categories={items} />
            <SeasonField categories={items} />
            <WeightField name="allocationKg" label={t('admin.quota.allocationKg')} />
          </>
        )}
      </QueryBoundary>
    </ChangeSheet>
  );
}
