import type { ReactElement } from 'react';
import { HelpRequestForm } from '../../components/safety/HelpRequestForm';
import { HelpRequestStatus } from '../../components/safety/HelpRequestStatus';
import { useCurrentHelpRequest } from '../../services/helpRequests';

/** It has no loading or failure state: the button and the call must never wait for a request. */
export function HelpRequestScreen(): ReactElement {
  const query = useCurrentHelpRequest();
  const helpRequest = query.data;
  if (!helpRequest || helpRequest.resolution) return <HelpRequestForm resolution={helpRequest?.resolution} />;
  return <HelpRequestStatus key={helpRequest.id} helpRequest={helpRequest} query={query} />;
}
