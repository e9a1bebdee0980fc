export const rules = {
  search: 'Search the rules',
  document: 'Document',
  tab: { issf: 'ISSF', spain: 'Spain' },
  contents: 'Contents',
  official: 'Official text',
  results_one: '{{count}} result',
  results_other: '{{count}} results',
  noResults: {
    title: 'Nothing found',
    message: 'Try fewer words, or a rule number such as 6.15.1.'
  }
};
