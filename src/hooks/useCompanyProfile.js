import {useMutation, useQueryClient} from '@tanstack/react-query';
import {
  deleteLogo,
  editCompanyProfile,
  fetchCompanyProfile,
  uploadLogo,
} from '../api/companyProfileApi';
import {COMPANY_PROFILE_KEY} from '../api/queryKeys';
import {useServices} from '../services/ServicesContext';
import {useScreenQuery} from './useScreenQuery';
import {useSubmit} from './useSubmit';

export function useCompanyProfile() {
  return useScreenQuery({
    queryKey: COMPANY_PROFILE_KEY,
    queryFn: fetchCompanyProfile,
    staleTime: 0,
    meta: {persist: true},
  });
}

function useStoreProfile() {
  const queryClient = useQueryClient();
  return profile => queryClient.setQueryData(COMPANY_PROFILE_KEY, profile);
}

export function useEditCompanyProfile() {
  return useSubmit({
    mutationFn: edit => editCompanyProfile(edit),
    onSuccess: useStoreProfile(),
  });
}

/** Takes a picked file, which it deletes afterwards, or null to remove the logo. */
export function useSetLogo() {
  const {files} = useServices();
  return useMutation({
    mutationFn: file =>
      file
        ? uploadLogo(files, file).finally(() => files.delete(file))
        : deleteLogo(),
    onSuccess: useStoreProfile(),
  });
}
