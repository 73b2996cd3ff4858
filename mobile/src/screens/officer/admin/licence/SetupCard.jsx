import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { SpacedRow } from '../../../../components/SpacedRow';
import { Touchable } from '../../../../components/Touchable';
import { listSetupSteps } from '../../../../domain/admin/licences';
import { MIN_TOUCH_SIZE, useTheme } from '../../../../theme';
import { AllocationSheet } from '../forms/AllocationSheet';
import { AssociationSheet } from '../forms/AssociationSheet';
import { SymbolsSheet } from '../forms/LicenceSheets';
import { VesselSheet } from '../forms/VesselSheet';

/** The steps that issue a licence, with its type. The other steps open a sheet. */
const ISSUED_TYPES = { fisherLicence: 'fisher', primaryLicence: 'primary' };

function StepLine({ step, isNext }) {
  const { t } = useTranslation();
  const label = t(`admin.setup.steps.${step.name}.label`);
  return (
    <View
      accessible
      role="listitem"
      aria-label={t(step.isDone ? 'admin.setup.done' : 'admin.setup.missing', { label })}
      style={styles.step}
    >
      <Icon
        name={step.isDone ? 'checkmark-circle' : 'ellipse-outline'}
        color={step.isDone || isNext ? 'accent' : 'onHeroMuted'}
      />
      <AppText
        variant={isNext ? 'bodyStrong' : 'body'}
        color={isNext ? 'onHero' : 'onHeroMuted'}
        style={styles.text}
      >
        {label}
      </AppText>
    </View>
  );
}

function StepSheet({ stepName, setup, onClose }) {
  const { fisherLicence, primaryLicence } = setup;
  if (stepName === 'symbols') return <SymbolsSheet licence={primaryLicence} onClose={onClose} />;
  if (stepName === 'vessel') return <VesselSheet licence={primaryLicence} onClose={onClose} />;
  if (stepName === 'quota') return <AllocationSheet licence={primaryLicence} onClose={onClose} />;
  return (
    <AssociationSheet
      licence={fisherLicence ?? primaryLicence}
      suggestedLicence={fisherLicence && primaryLicence}
      onClose={onClose}
    />
  );
}

function Checklist({ holderUserId, steps, nextStep, onOpenStep }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const issuedType = ISSUED_TYPES[nextStep.name];
  const startNextStep = () =>
    issuedType
      ? navigation.push('IssueLicence', { holderUserId, type: issuedType })
      : onOpenStep(nextStep.name);

  return (
    <Card style={{ backgroundColor: colors.hero }}>
      <SpacedRow>
        <AppText variant="title" color="onHero" role="heading">
          {t('admin.setup.title')}
        </AppText>
        <AppText variant="note" color="onHeroMuted">
          {t('admin.setup.progress', {
            doneCount: steps.filter((step) => step.isDone).length,
            stepCount: steps.length,
          })}
        </AppText>
      </SpacedRow>
      <View role="list" style={styles.steps}>
        {steps.map((step) => (
          <StepLine key={step.name} step={step} isNext={step === nextStep} />
        ))}
      </View>
      <AppText variant="secondary" color="onHero">
        {t(`admin.setup.steps.${nextStep.name}.hint`)}
      </AppText>
      <Button
        variant="accent"
        label={t(`admin.setup.steps.${nextStep.name}.action`)}
        onPress={startNextStep}
      />
      {issuedType && (
        <Touchable style={styles.link} onPress={() => onOpenStep('association')}>
          <AppText variant="bodyStrong" color="accent">
            {t('admin.setup.linkExisting')}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

/** What the fisher still lacks. Some fisheries have no quota, so that last step is only a note. */
export function SetupCard({ licence }) {
  const { t } = useTranslation();
  const [openStepName, setOpenStepName] = useState(null);
  const steps = listSetupSteps(licence.setup);
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep) return null;
  return (
    <>
      {nextStep.name === 'quota' ? (
        <Banner
          title={t('admin.setup.steps.quota.title')}
          text={t('admin.setup.steps.quota.hint')}
          onPress={() => setOpenStepName('quota')}
        />
      ) : (
        <Checklist
          holderUserId={licence.holderUserId}
          steps={steps}
          nextStep={nextStep}
          onOpenStep={setOpenStepName}
        />
      )}
      {openStepName && (
        <StepSheet
          stepName={openStepName}
          setup={licence.setup}
          onClose={() => setOpenStepName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 6 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
  link: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
