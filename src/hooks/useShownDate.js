import { useDispatch, useSelector } from 'react-redux';
import { showDate } from '../store/view.js';
import { useToday } from './useNow.js';

/** The day that Today and the graphs show. Left on today, it moves on at midnight. */
export const useShownDate = () => {
  const dispatch = useDispatch();
  const today = useToday();
  const date = useSelector((state) => state.view.date) ?? today;
  return { date, today, setDate: (next) => dispatch(showDate(next < today ? next : null)) };
};
