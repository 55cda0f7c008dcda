import {useMemo, type ReactNode} from 'react';
import {flattenPages} from '../../../api/pagination';
import type {ProfileCard as ProfileCardData} from '../../../api/schema';
import {CardRow, useCardColumnCount} from '../../../components/lists/CardRow';
import {getVisiblePages, PagedList, type PagedListProps} from '../../../components/lists/PagedList';
import {SkeletonGrid} from '../../../components/lists/SkeletonGrid';
import {SkeletonGroup} from '../../../components/Skeleton';
import {ProfileCard, ProfileCardSkeleton} from './ProfileCard';

export type ProfileRow = {key: string; profiles: ProfileCardData[]};

interface Props extends PagedListProps<ProfileCardData, ProfileRow> {
  /** Returns a control that replaces the follow star. */
  renderTrailing?: (profile: ProfileCardData) => ReactNode;
}

function buildProfileRows(profiles: ProfileCardData[], columnCount: number): ProfileRow[] {
  return profiles.flatMap(({id}, index) =>
    index % columnCount === 0
      ? {key: id, profiles: profiles.slice(index, index + columnCount)}
      : [],
  );
}

export function ProfileList({renderTrailing, ...listProps}: Props) {
  const columnCount = useCardColumnCount();
  const pages = getVisiblePages(listProps);
  const rows = useMemo(
    () => buildProfileRows(flattenPages(pages), columnCount),
    [columnCount, pages],
  );

  function renderRow({profiles}: ProfileRow) {
    return (
      <CardRow columnCount={columnCount}>
        {profiles.map(profile => (
          <ProfileCard key={profile.id} profile={profile} trailing={renderTrailing?.(profile)} />
        ))}
      </CardRow>
    );
  }

  return (
    <PagedList
      {...listProps}
      rows={rows}
      renderRow={renderRow}
      skeleton={
        <SkeletonGroup>
          <SkeletonGrid rowCount={5} CardSkeleton={ProfileCardSkeleton} />
        </SkeletonGroup>
      }
    />
  );
}
