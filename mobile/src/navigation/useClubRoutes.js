import { CLUB_ROUTES } from './routes';

/** A phone has every screen in its one bundle. */
export const useClubRoutes = () => ({ data: CLUB_ROUTES });
