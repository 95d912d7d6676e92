import ScanLine from 'lucide-react-native/icons/scan-line';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PartyEligibility } from '../../domain/rideEligibility';
import { describeTooShortAges } from './describeTooShortAges';
import { IconCaption } from './IconCaption';

export interface EligibilityCaptionProps {
  /** Null, for an empty party, shows nothing. */
  eligibility: PartyEligibility | null;
}

/** Says who in the party can ride: "All 4 can ride", "Not for age 5" or "Check height". */
export function EligibilityCaption({ eligibility }: EligibilityCaptionProps): ReactNode {
  const { t } = useTranslation();
  switch (eligibility?.status) {
    case 'eligible': {
      const label = t('waits.eligibility.all', { count: eligibility.memberCount });
      return <IconCaption icon={Users} tone="primary" label={label} />;
    }
    case 'tooShort': {
      const label = describeTooShortAges(eligibility.ages, t);
      return <IconCaption icon={UserX} tone="warning" label={label} />;
    }
    case 'unknown':
      return <IconCaption icon={ScanLine} tone="warning" label={t('waits.eligibility.check')} />;
    default:
      return null;
  }
}
