import BundleScreen from './BundleScreen';
import CompanyProfileScreen from './CompanyProfileScreen';
import DeclarationsScreen from './DeclarationsScreen';
import GeneratedFileScreen from './GeneratedFileScreen';

export default [
  {name: 'CompanyProfile', component: CompanyProfileScreen},
  {name: 'Declarations', component: DeclarationsScreen},
  {name: 'GeneratedFile', component: GeneratedFileScreen},
  {name: 'Bundle', component: BundleScreen},
];
