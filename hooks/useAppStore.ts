import { useDispatch, useSelector } from 'react-redux';
import type { AppState } from '@/store/reducer';
import type { AppDispatch } from '@/store/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
