import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { markItem } from '../../api/notifications';
import { toastError } from '../../components/toast';
import useWrite from '../../redux/useWrite';

/** Gives a function that follows a notification's link, and marks it as read. */
const useOpenItem = () => {
  const linkTo = useLinkTo();
  const mark = useWrite(markItem);
  return useCallback(
    ({ id, link, read }) => {
      if (id && !read) mark({ id, read: true }).catch(toastError);
      linkTo(link);
    },
    [linkTo, mark],
  );
};

export default useOpenItem;
