import { formatByteCount } from './formatting';
import type { SubscriptionPlan } from '../../api';
import type { IconName } from '../../components';
import { t } from '../../i18n';
import { formatNumber } from '../../lib';

const BENEFIT_ICONS = {
  messages: 'chatbubbles-outline',
  analysis: 'analytics-outline',
  proAnalysis: 'analytics-outline',
  photoUploads: 'image-outline',
  videoUploads: 'videocam-outline',
  voiceReplies: 'volume-medium-outline',
  earlyAccess: 'flask-outline',
} as const;

function formatLimits({ limits }: SubscriptionPlan): Record<string, string> {
  return { limit: formatNumber(limits.messages), size: formatByteCount(limits.uploadBytes) };
}

export function describeLimits(plan: SubscriptionPlan): string {
  return t('billing.benefits.limits', formatLimits(plan));
}

export function listBenefits(plan: SubscriptionPlan): { icon: IconName; text: string }[] {
  const { earlyAccess, proModel, video, voiceReplies } = plan.entitlements;
  const keys: (keyof typeof BENEFIT_ICONS | false)[] = [
    'messages',
    proModel ? 'proAnalysis' : 'analysis',
    video ? 'videoUploads' : 'photoUploads',
    voiceReplies && 'voiceReplies',
    earlyAccess && 'earlyAccess',
  ];
  return keys
    .filter((key) => key !== false)
    .map((key) => ({
      icon: BENEFIT_ICONS[key],
      text: t(`billing.benefits.${key}`, formatLimits(plan)),
    }));
}
