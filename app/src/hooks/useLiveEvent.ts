import type {EventAnswer} from '@live-requests/domain/events/schemas';
import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import type {QueryResult} from '../api/base';
import {useEventQuery} from '../api/events';
import {eventFollowed} from '../store/connection';
import {useAppDispatch} from './useStore';

/**
 * The event, kept live, with the socket in its room. The socket stays there
 * until another event is opened, so what is cached of this one stays current.
 */
export const useLiveEvent = (
  eventId: string | null | undefined,
): QueryResult<EventAnswer> => {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const {currentData: data, ...query} = useEventQuery(eventId ?? skipToken);
  const admittedTo = data && (data.joined || data.role) ? data.event.id : null;
  useEffect(() => {
    if (focused && admittedTo) {
      dispatch(eventFollowed(admittedTo));
    }
  }, [dispatch, focused, admittedTo]);
  return {...query, data};
};
