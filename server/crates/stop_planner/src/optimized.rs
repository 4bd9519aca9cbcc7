//! The fastest and cheapest modes.

use crate::candidates::CandidateSelector;
use crate::itinerary::Itinerary;
use crate::leg::Leg;
use crate::line_usage::LineUsage;
use crate::request::Mode;
use crate::stop_network::StopNetwork;
use crate::trip::Trip;

/// The cheapest plan takes at most this multiple of the fastest plan's time.
const MAX_CHEAPEST_DURATION_RATIO: f64 = 1.15;

/// The exchange rates tried for the cheapest plan, from price almost alone towards time.
const MINUTES_PER_TRY_STEPS: [f64; 5] = [1.0, 0.4, 0.2, 0.1, 0.04];

/// The exchange rate at which each section's cheap charger is chosen.
const SELECTION_MINUTES_PER_TRY: f64 = 0.25;

/// Improves on `baseline`, the greedy itinerary, and never returns a worse one.
pub(crate) fn optimize_itinerary(trip: &Trip, direct_leg: &Leg, baseline: Itinerary) -> Itinerary {
    let gaps = baseline.list_gaps(trip);
    if gaps.is_empty() && baseline.stops.is_empty() {
        return baseline;
    }
    let line = LineUsage::new(&trip.consumption, direct_leg);
    let mut selector = CandidateSelector::new(trip, direct_leg, &line);
    for leg_index in gaps {
        for charger_index in baseline.get_leg_chargers(leg_index).into_iter().flatten() {
            selector.include_charger(charger_index);
        }
    }
    let mut create_network = |minutes_per_try| {
        let candidates = selector.select_candidates(minutes_per_try);
        let mut network = StopNetwork::from_candidates(trip, &line, &candidates);
        network.relax_limits(&baseline);
        network
    };

    let alternatives = [
        create_network(0.0).find_best_itinerary(0.0),
        StopNetwork::from_itinerary(trip, &baseline).find_best_itinerary(0.0),
    ];
    let fastest = select_fastest(trip, alternatives).unwrap_or_else(|| baseline.clone());
    if trip.request.mode != Mode::Cheapest {
        return fastest;
    }

    let max_duration_min =
        fastest.calculate_totals(trip).duration_min * MAX_CHEAPEST_DURATION_RATIO;
    let cheaper = find_cheap_itinerary(
        trip,
        create_network(SELECTION_MINUTES_PER_TRY),
        max_duration_min,
    );
    match cheaper {
        Some(cheaper) if is_cheaper(trip, &cheaper, &fastest) => cheaper,
        _ => fastest,
    }
}

/// The itinerary with the fewest violations, and then the shortest duration.
fn select_fastest(trip: &Trip, itineraries: [Option<Itinerary>; 2]) -> Option<Itinerary> {
    itineraries.into_iter().flatten().min_by(|first, second| {
        let (first, second) = (first.calculate_totals(trip), second.calculate_totals(trip));
        first
            .count_violations()
            .cmp(&second.count_violations())
            .then(first.duration_min.total_cmp(&second.duration_min))
    })
}

/// Gives price less weight step by step, until the itinerary fits `max_duration_min`.
fn find_cheap_itinerary(
    trip: &Trip,
    mut network: StopNetwork,
    max_duration_min: f64,
) -> Option<Itinerary> {
    MINUTES_PER_TRY_STEPS
        .into_iter()
        .find_map(|minutes_per_try| {
            if network.estimate_totals(minutes_per_try)?.duration_min > max_duration_min {
                return None;
            }
            network
                .find_best_itinerary(minutes_per_try)
                .filter(|itinerary| {
                    itinerary.calculate_totals(trip).duration_min <= max_duration_min
                })
        })
}

fn is_cheaper(trip: &Trip, itinerary: &Itinerary, other: &Itinerary) -> bool {
    let (totals, other_totals) = (
        itinerary.calculate_totals(trip),
        other.calculate_totals(trip),
    );
    totals.assumed_cost_try < other_totals.assumed_cost_try
        && totals.count_violations() <= other_totals.count_violations()
}
