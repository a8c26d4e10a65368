import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { BusinessFact, formatWebsite, HoursTable } from '@/features/businesses';
import { useCategory } from '@/features/categories';
import { useCity } from '@/features/cities';
import { useGeocode } from '@/features/geocoding';
import { Cover, ExpandableText, getIllustrationName, Notice, Photo, RatingLine, Text } from '@/ui';

import { businessFormSchema, type BusinessForm, type BusinessFormOutput } from '../businessForm';
import { SimilarBusinessNotice } from './SimilarBusinessNotice';

function PreviewCard({ values }: { values: BusinessFormOutput }): ReactNode {
  const category = useCategory(values.categoryId);
  const city = useCity(values.cityId).data;
  const coverUrl = values.photoUrls?.[0];

  return (
    <View className="overflow-hidden rounded-lg border border-divider">
      <Cover
        url={coverUrl ?? values.logoUrl}
        size="full"
        illustration={getIllustrationName(category?.icon ?? '')}
        gradientKey={values.name}
        className="h-40"
      />
      <View className="gap-2 p-4">
        <View className="flex-row items-center gap-3">
          {coverUrl && values.logoUrl ? (
            <View className="size-12 overflow-hidden rounded-sm">
              <Photo url={values.logoUrl} />
            </View>
          ) : null}
          <View className="flex-1 gap-1">
            <Text variant="title">{values.name}</Text>
            <RatingLine ratingAvg={null} ratingCount={0} details={[category?.name, city?.name]} />
          </View>
        </View>
        {values.description ? <ExpandableText text={values.description} /> : null}
        <View>
          <BusinessFact
            icon="location-outline"
            text={values.travelsToCustomers ? 'Travels to customers' : values.address}
          />
          <BusinessFact icon="call-outline" text={values.phone} />
          {values.website ? (
            <BusinessFact icon="globe-outline" text={formatWebsite(values.website)} />
          ) : null}
        </View>
        {values.hours ? (
          <View className="border-t border-divider pt-2">
            <HoursTable hours={values.hours} />
          </View>
        ) : null}
      </View>
    </View>
  );
}

export function PreviewStep({ form }: { form: BusinessForm }): ReactNode {
  // The earlier steps have validated every field.
  const values = businessFormSchema.parse(useWatch({ control: form.control }));
  const { name, cityId } = values;
  const geocodedPoint = useGeocode(cityId, values.address).data;
  const point = values.pin ?? geocodedPoint;
  const isApproximate = point && point.precision !== 'address' && !values.travelsToCustomers;

  return (
    <>
      {point ? (
        <SimilarBusinessNotice name={name} cityId={cityId} lat={point.lat} lng={point.lng} />
      ) : null}
      {isApproximate ? (
        <Notice
          tone="warning"
          icon="locate"
          message="Your pin is approximate. Place it in step 2, or later, so that people nearby find you."
        />
      ) : null}
      <PreviewCard values={values} />
    </>
  );
}
