import { LIMITS } from '@couples/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/layout/Card';
import { SectionHeading } from '../../../components/lists/SectionHeading';

export function RecentlyDeletedLink(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title="Deleted" />
      <ListCard
        icon="trash-2"
        title="Recently deleted"
        detail={`Restore from the last ${LIMITS.undoDays} days`}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </>
  );
}
