export const attention = {
  attention: {
    title: 'Needs attention',
    seeAll: 'See all {{total}}',
    all: 'All',
    filter: 'Reason',
    none: 'Nothing needs your attention.',
    others: '{{count}} more',
    dueToday: 'Due today',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    daysLate_one: '{{count}} day late',
    daysLate_other: '{{count}} days late',
    reasons: {
      stopped: 'Job stopped',
      damage: 'Damage undecided',
      recall: 'Recall',
      held: 'On hold',
      leftBehind: 'Not on the truck',
      failed: 'Test rejected',
      payment: 'Payment rejected',
      unsigned: 'Job not signed',
      carrier: 'Tell the carrier',
      claimToFile: 'File the claim',
      claimUnanswered: 'Carrier’s answer due',
      claimUnacknowledged: 'Claim not acknowledged',
      calibration: 'Calibration due',
      returnVisit: 'Return visit',
      unsentCopy: 'Certificate not emailed',
      openItem: 'Open item'
    }
  }
};
