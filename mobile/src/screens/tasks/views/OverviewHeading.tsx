import { DAYS_IN_GLANCE } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/basics/Icon';
import { SmallLink } from '../../../components/basics/SmallLink';
import { SectionHeading } from '../../../components/lists/SectionHeading';
import { useRecord } from '../../../hooks/useWorkspace';
import type { TabRoutes } from '../../../navigation/routes';
import type { Tone } from '../../../theme/theme';
import { SIZE } from '../../../theme/tokens';
import type { Topic } from './view-rows';

const TOPICS: Record<Topic, { title: string; tone?: Tone; tab?: keyof TabRoutes }> = {
  overdue: { title: 'Overdue', tone: 'danger' },
  due: { title: 'Due today' },
  events: { title: 'Events today', tab: 'Calendar' },
  coupons: { title: 'Coupons expiring', tab: 'Shopping' },
  ahead: { title: `Next ${DAYS_IN_GLANCE} days`, tone: 'outline' },
};

function isTopic(name: string): name is Topic {
  return name in TOPICS;
}

/** `of` is one of Today's topics, or the id of a list in Mine. */
export function OverviewHeading({ of, count }: { of: string; count: number }): ReactNode {
  const navigation = useNavigation();
  const list = useRecord('list', of);
  if (list) {
    return (
      <SectionHeading title={list.name} count={count}>
        {!list.shared && <Icon name="lock" size={SIZE.smallIcon} label="Private" />}
      </SectionHeading>
    );
  }
  if (!isTopic(of)) return null;
  const { title, tone, tab } = TOPICS[of];
  return (
    <SectionHeading title={title} tone={tone} count={count}>
      {tab && <SmallLink label={`Open ${tab}`} onPress={() => navigation.navigate('Home', { screen: tab })} />}
    </SectionHeading>
  );
}
