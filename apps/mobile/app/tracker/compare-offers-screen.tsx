import { formatCalendarDate } from '@rung/shared/core';
import { compareOffers, offerRoutes, type ComparedOffer } from '@rung/shared/opportunities';
import { formatMoney, PERIODS_PER_YEAR } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Card,
  Divider,
  EmptyCard,
  Loaded,
  ProgressBar,
  Screen,
  SectionHeading,
  StatusPill,
  Text,
} from '@/components/kit';
import { offeredPay, offerState } from '@/components/tracker/offer-panel';
import { useRead } from '@/lib/api';
import { go } from '@/lib/navigation';
import { useWide } from '@/lib/theme';
import { formatDayAndTime } from '@/lib/time';

function OfferColumn({ offer, alone }: { offer: ComparedOffer; alone: boolean }): ReactElement {
  const { title, organization, yearly, belowBest, currency, startDate, deadline } = offer;
  const wide = useWide();
  const figure = formatMoney(yearly, currency);
  const tone = belowBest === 0 ? 'success' : 'accent';
  const facts = {
    Offered: offeredPay(offer),
    Starts: startDate && formatCalendarDate(startDate),
    'Answer by': deadline && formatDayAndTime(deadline),
    Location: offer.location,
    Terms: offer.note,
  };
  return (
    <Card
      stripe={tone}
      className="grow"
      label={`${title}, ${organization}, ${figure} a year`}
      onPress={() => go('Opportunity', { opportunityId: offer.opportunityId })}
    >
      <View className="min-h-20">
        <Text variant="strong" numberOfLines={2}>
          {organization}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {title}
        </Text>
      </View>
      <View>
        <Text variant={wide ? 'title' : 'heading'} weight="extrabold">
          {figure}
        </Text>
        <Text variant="small">
          {offer.period === 'year' || offer.period === 'month' ? 'a year' : 'a year, if full-time'}
        </Text>
      </View>
      {!alone && (
        <>
          <ProgressBar label="Against the highest" fraction={yearly / (yearly + belowBest)} tone={tone} />
          <Text variant="label" tone={belowBest === 0 ? 'success' : 'muted'}>
            {belowBest === 0 ? 'Highest' : `${formatMoney(belowBest, currency)} less`}
          </Text>
        </>
      )}
      <StatusPill {...offerState(offer)} />
      <Divider />
      {Object.entries(facts).map(([label, value]) => (
        <View key={label}>
          <Text variant="small">{label}</Text>
          <Text variant="caption" tone={value ? 'heading' : 'muted'}>
            {value ?? 'Not stated'}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export default function CompareOffersScreen(): ReactElement {
  const held = useRead(offerRoutes.held, { query: { limit: 100 } });
  const wide = useWide();
  return (
    <Screen
      title="Compare offers"
      subtitle={`As yearly figures, with ${PERIODS_PER_YEAR.hour.toLocaleString('en-US')} hours to a year. Currencies are kept apart.`}
      width="wide"
      onRefresh={held.refetch}
    >
      <Loaded read={held}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyCard
              icon="gift-outline"
              title="No offers yet"
              message="Offers made here appear by themselves. For a job elsewhere, add the offer on its page."
              action={{ label: 'My Applications', onPress: () => go('Applications') }}
            />
          ) : (
            compareOffers(items).map(({ currency, offers }) => (
              <View key={currency} className="gap-2">
                <SectionHeading title={`In ${currency}`} />
                <View className="-m-1 flex-row flex-wrap">
                  {offers.map((offer) => (
                    <View
                      key={offer.id}
                      className={`p-1 ${wide ? 'w-1/3' : offers.length > 1 ? 'w-1/2' : 'w-full'}`}
                    >
                      <OfferColumn offer={offer} alone={offers.length === 1} />
                    </View>
                  ))}
                </View>
              </View>
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
