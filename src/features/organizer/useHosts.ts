import {useListManagedProfilesQuery} from './api';

/** Returns the profiles that the user can host an event as; a school's teacher cannot. */
export function useHosts() {
  const hostsQuery = useListManagedProfilesQuery();
  const hosts = (hostsQuery.data ?? []).filter(({canEdit}) => canEdit).map(({profile}) => profile);
  return {hosts, hostsQuery};
}
