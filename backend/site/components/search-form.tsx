import { AREA_TYPE_LABELS, ENTRANCE_KIND_LABELS, VISIT_FACT_LABELS } from '@ferngate/domain/labels';
import { SEARCH_RADIUS_KM } from '@ferngate/domain/limits';
import type { ErrorBody } from '@ferngate/domain/schemas/error';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { SearchFields } from '../explore';
import { Icon, type IconName } from './icon';
import { TextField } from './text-field';

interface SelectFieldProps {
  name: string;
  label: string;
  value: string;
  options: string[];
  formatOption: (option: string) => string;
}

function SelectField({ name, label, value, options, formatOption }: SelectFieldProps): JSX.Element {
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <select id={name} name={name}>
        {options.map((option) => (
          <option value={option} selected={option === value}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </div>
  );
}

/** A URL can hold a value between the presets, which then joins the options. */
function NumberSelectField({
  presets,
  ...props
}: Omit<SelectFieldProps, 'options'> & { presets: number[] }): JSX.Element {
  const value = Number(props.value);
  const isInRange = value >= Math.min(...presets) && value <= Math.max(...presets);
  const options = [...new Set(isInRange ? [...presets, value] : presets)].sort(
    (first, second) => first - second
  );
  return <SelectField {...props} value={String(value)} options={options.map(String)} />;
}

interface ChipOption {
  name: string;
  value: string;
  text: string;
  icon: IconName;
}

const CHIP_GROUPS: Record<string, ChipOption[]> = {
  Type: Object.entries(AREA_TYPE_LABELS).map(([value, label]) => ({
    name: 'types',
    value,
    ...label,
  })),
  'Ways in': [
    { name: 'parkingOnly', value: 'true', ...ENTRANCE_KIND_LABELS.parking },
    { name: 'transitOnly', value: 'true', ...ENTRANCE_KIND_LABELS.transit },
  ],
  'Good to know': Object.entries(VISIT_FACT_LABELS).map(([value, label]) => ({
    name: 'facts',
    value,
    ...label,
  })),
};

function isChecked(fields: SearchFields, name: string, value: string): boolean {
  return fields[name]?.split(',').includes(value) ?? false;
}

function listActiveFilters(fields: SearchFields): string[] {
  const options = Object.values(CHIP_GROUPS).flat();
  return [
    ...options.filter(({ name, value }) => isChecked(fields, name, value)).map(({ text }) => text),
    ...(Number(fields.minRating) > 0 ? [`Rated ${fields.minRating} or more`] : []),
    ...(fields.sort === 'rating' ? ['Best rated first'] : []),
  ];
}

interface SearchFormProps {
  fields: SearchFields;
  error?: ErrorBody;
}

export function SearchForm({ fields, error }: SearchFormProps): JSX.Element {
  const placeError = error?.field === 'place' ? error.message : undefined;
  const queryError = error?.field === 'query' ? error.message : undefined;

  return (
    <form class="search-form card" role="search" action="/explore">
      {fields.centre && <input type="hidden" name="centre" value={fields.centre} />}
      <div class="search-fields">
        <TextField
          name="place"
          label="Place"
          placeholder="Town or coordinates"
          required
          value={fields.place}
          error={placeError}
        />
        <TextField
          name="query"
          label="Name or keyword"
          type="search"
          placeholder="Any"
          value={fields.query}
          error={queryError}
        />
        <NumberSelectField
          name="radiusKm"
          label="Within"
          value={fields.radiusKm ?? String(SEARCH_RADIUS_KM.default)}
          presets={[
            SEARCH_RADIUS_KM.min,
            2,
            5,
            10,
            SEARCH_RADIUS_KM.default,
            50,
            SEARCH_RADIUS_KM.max,
          ]}
          formatOption={(radiusKm) => `${radiusKm} km`}
        />
        <button class="button">
          <Icon name="magnify" />
          Search
        </button>
      </div>
      {error && !placeError && !queryError && (
        <p class="error" role="alert">
          {error.message}
        </p>
      )}
      <details>
        <summary>{['Filters', ...listActiveFilters(fields)].join(' · ')}</summary>
        <div class="stack">
          {Object.entries(CHIP_GROUPS).map(([legend, options]) => (
            <fieldset class="row">
              <legend>{legend}</legend>
              {options.map(({ name, value, text, icon }) => (
                <label class="chip">
                  <input
                    type="checkbox"
                    name={name}
                    value={value}
                    checked={isChecked(fields, name, value)}
                  />
                  <Icon name={icon} />
                  {text}
                </label>
              ))}
            </fieldset>
          ))}
          <div class="filter-fields">
            <NumberSelectField
              name="minRating"
              label="Minimum rating"
              value={fields.minRating ?? '0'}
              presets={[0, 1, 2, 3, 3.5, 4, 4.5, 5]}
              formatOption={(stars) => (stars === '0' ? 'Any' : `${stars} of 5`)}
            />
            <SelectField
              name="sort"
              label="Order"
              value={fields.sort ?? 'distance'}
              options={['distance', 'rating']}
              formatOption={(sort) => (sort === 'rating' ? 'Best rated first' : 'Nearest first')}
            />
          </div>
          <div>
            <button class="button secondary">Apply filters</button>
          </div>
        </div>
      </details>
    </form>
  );
}
