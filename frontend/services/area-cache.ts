import type { Area } from '@ferngate/domain/schemas/area';
import { queryKeys } from '@/lib/query-keys';
import { getDataLayer } from '@/services/active-data-layer';
import {
  getAreaOptions,
  invalidateAreaLists,
  listAreaAliases,
  recordArea,
  recordMissingArea,
} from '@/services/cache/area-query';
import { ignoreCacheError } from '@/services/cache/cache-context';
import { markInvalidated } from '@/services/cache/query-client';

/** Call with the server's response after creating or editing an area. */
export async function storeArea(area: Area): Promise<void> {
  const dataLayer = getDataLayer();
  for (const queryKey of listAreaAliases(dataLayer, area.id).map(queryKeys.area)) {
    await dataLayer.queryClient.cancelQueries({ queryKey });
    dataLayer.queryClient.setQueryData(queryKey, area);
  }
  await recordArea(dataLayer, area.id, area);
  invalidateAreaLists(dataLayer);
}

/** Call after deleting or hiding an area. */
export async function forgetArea(areaId: string): Promise<void> {
  const dataLayer = getDataLayer();
  const { queryClient } = dataLayer;
  const areaKeys = listAreaAliases(dataLayer, areaId).map(queryKeys.area);
  await recordMissingArea(dataLayer, areaId);
  // A screen that still shows the area is about to close, so it is not made to fetch a 404.
  for (const queryKey of [...areaKeys, queryKeys.comments(areaId)]) {
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    markInvalidated(queryClient, queryKey);
  }
  void queryClient.invalidateQueries({ queryKey: queryKeys.myComments });
}

/** Call after a change whose response is not the area: an entrance edit, a restore or a merge. */
export async function refreshArea(areaId: string): Promise<void> {
  const dataLayer = getDataLayer();
  const { queryClient } = dataLayer;
  invalidateAreaLists(dataLayer);
  void queryClient.invalidateQueries({ queryKey: queryKeys.comments(areaId) });
  for (const id of listAreaAliases(dataLayer, areaId)) {
    await queryClient.cancelQueries({ queryKey: queryKeys.area(id) });
    await queryClient
      .query({ ...getAreaOptions(dataLayer, id), staleTime: 0 })
      .catch(ignoreCacheError);
  }
}
