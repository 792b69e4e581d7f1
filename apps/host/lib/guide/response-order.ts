import type { HostGuide } from '@porchlight/api-client';

/** A guide with the values of one counter at the start of its request and at its arrival. */
export interface GuideResponse {
  guide: HostGuide;
  requestSequence: number;
  arrivalSequence: number;
}

interface ResponseOrder {
  isNewer: boolean;
  /** Request order and version order disagree, and only a new request can settle it. */
  isAmbiguous: boolean;
}

/**
 * Decides whether `response` replaces `cached`. A request that started after `cached` arrived wins
 * even with a lower version, which is how the app follows a restored backup. The server may
 * handle overlapping requests in either order, so between those the higher version wins.
 */
export function compareResponses(response: GuideResponse, cached: GuideResponse): ResponseOrder {
  const isLaterRequest = response.requestSequence > cached.requestSequence;
  const isOverlapping = response.requestSequence < cached.arrivalSequence;
  const versionDifference =
    response.guide.property.contentVersion - cached.guide.property.contentVersion;

  if (!isOverlapping || versionDifference === 0) {
    return { isNewer: isLaterRequest, isAmbiguous: false };
  }
  const isNewer = versionDifference > 0;
  return { isNewer, isAmbiguous: isNewer !== isLaterRequest };
}
