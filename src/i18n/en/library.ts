export const library = {
  title: 'Library',
  search: 'Search exercises',
  clearSearch: 'Clear search',
  filter: { muscleId: 'Muscle', type: 'Type', equipment: 'Equipment' },
  clearFilter: 'Clear filter: {{value}}',
  order: { relevance: 'Best match', score: 'Highest score', name: 'A to Z' },
  moreExercises: 'More exercises',
  noMatchTitle: 'No exercises found',
  noMatchMessage: 'Check the spelling, loosen the filters, or add it as your own exercise.',
  clearFilters: 'Clear filters',
  picker: {
    title: 'Add exercises',
    recent: 'Recent',
    addNone: 'Select exercises',
    add_one: 'Add {{count}} exercise',
    add_other: 'Add {{count}} exercises',
  },
  swap: {
    title: 'Swap exercise',
    alternatives: 'Alternatives',
    order: 'Closest first',
  },
} as const;
