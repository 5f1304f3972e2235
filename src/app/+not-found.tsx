import { NotFoundPage } from '../components/shell/NotFoundPage';

export default function NotFoundRoute() {
  return <NotFoundPage subject="page" />;
}
