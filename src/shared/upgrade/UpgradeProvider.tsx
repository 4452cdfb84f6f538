import {
  createContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {isRefusal} from '@kithbell/contract/errors';
import {PLAN_LIMITS, type PremiumFeature} from '@kithbell/contract/plans';
import {useTranslation} from 'react-i18next';
import {Sheet, Text} from '../components';
import {useProvided} from '../hooks/useProvided';
import {useServices} from '../hooks/useServices';
import {Checkout} from './Checkout';
import {PremiumFeatures} from './PremiumFeatures';

export interface Upgrade {
  /** Opens the sheet, and resolves to whether the family now has Premium. */
  offer(feature: PremiumFeature, inviteCode?: string): Promise<boolean>;
  /**
   * Runs the action. If the plan refuses it, offers the upgrade and runs it
   * again; with no upgrade, it rejects with that refusal.
   */
  unlock<Result>(
    feature: PremiumFeature,
    action: () => Promise<Result>,
    inviteCode?: string,
  ): Promise<Result>;
}

interface Offer {
  feature: PremiumFeature;
  inviteCode?: string;
  resolve: (upgraded: boolean) => void;
}

const UpgradeContext = createContext<Upgrade | null>(null);

export function useUpgrade(): Upgrade {
  return useProvided(UpgradeContext, 'UpgradeProvider');
}

function createUpgrade(show: (offer: Offer) => void): Upgrade {
  const offer: Upgrade['offer'] = (feature, inviteCode) =>
    new Promise(resolve => show({feature, inviteCode, resolve}));
  return {
    offer,
    async unlock(feature, action, inviteCode) {
      try {
        return await action();
      } catch (error) {
        const locked = isRefusal(error, 'deviceLimit', 'premiumRequired');
        if (locked && (await offer(feature, inviteCode))) {
          return action();
        }
        throw error;
      }
    },
  };
}

export function UpgradeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const {onSale} = useServices().plan;
  const [offer, setOffer] = useState<Offer | null>(null);
  const upgrade = useMemo(() => createUpgrade(setOffer), []);
  const finish = (upgraded: boolean): void => {
    setOffer(null);
    offer?.resolve(upgraded);
  };
  return (
    <UpgradeContext value={upgrade}>
      {children}
      {offer && (
        <Sheet
          visible
          title={t('plan.sheetTitle')}
          onClose={() => finish(false)}>
          <Text>
            {t(`plan.feature.${offer.feature}.locked`, {
              devices: PLAN_LIMITS.free.devices,
            })}
            {onSale && ` ${t(`plan.feature.${offer.feature}.unlock`)}`}
          </Text>
          <PremiumFeatures />
          <Checkout inviteCode={offer.inviteCode} onFinished={finish} />
        </Sheet>
      )}
    </UpgradeContext>
  );
}
