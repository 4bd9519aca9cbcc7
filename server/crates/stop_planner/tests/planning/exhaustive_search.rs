//! Compares the fastest mode with a search of every set of stops and every charge target.

use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use stop_planner::{ChargingCurve, ChargingTimes, Mode, STOP_OVERHEAD_MIN};

use crate::scenario::*;

const LENGTH_KM: u32 = 620;

/// The planner's margin for polyline rounding, above the reserve of 10 %.
const LOWEST_PCT: f64 = 10.02;

/// The least `(stops above the target, minutes at stops)` from `from_km` to the destination.
fn search_schedules(
    chargers: &[(f64, ChargingTimes)],
    from_km: f64,
    charge_pct: f64,
) -> Option<(usize, f64)> {
    let get_arrival_pct = |at_km: f64| charge_pct - (at_km - from_km) / KM_PER_PCT;
    if get_arrival_pct(LENGTH_KM.into()) >= LOWEST_PCT {
        return Some((0, 0.0));
    }
    let mut best = None;
    for (index, (at_km, times)) in chargers.iter().enumerate() {
        let arrival_pct = get_arrival_pct(*at_km);
        let targets = (1..=100).map(f64::from);
        for target_pct in
            targets.filter(|&pct| arrival_pct >= LOWEST_PCT && pct > arrival_pct + 0.5)
        {
            let Some((count, minutes)) =
                search_schedules(&chargers[index + 1..], *at_km, target_pct)
            else {
                continue;
            };
            let total = (
                count + usize::from(target_pct > 80.0),
                minutes
                    + times.estimate_charge_minutes(arrival_pct, target_pct)
                    + STOP_OVERHEAD_MIN,
            );
            if best.is_none_or(|best| total < best) {
                best = Some(total);
            }
        }
    }
    best
}

fn generate_station(range_km: std::ops::Range<u32>) -> impl Strategy<Value = (u32, f64)> {
    (
        range_km,
        prop::sample::select(vec![30.0, 60.0, 90.0, 180.0]),
    )
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 40,
        rng_seed: RngSeed::Fixed(10),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn fastest_equals_exhaustive_search(
        stations in [100..200, 200..310, 310..430, 430..560].map(generate_station),
        start_pct in 70..=100_u8,
    ) {
        let mut scenario = Scenario::on_motorway(LENGTH_KM).with_stations(&[LENGTH_KM.into()]);
        scenario.request.start_pct = start_pct.into();
        let curve = ChargingCurve::from_vehicle(&scenario.request.vehicle);
        let chargers = stations.map(|(at_km, power_kw)| {
            scenario.add_station(at_km.into()).charger.power_kw = power_kw;
            (f64::from(at_km), curve.tabulate_times(power_kw))
        });

        let plan = scenario.plan_trip(Mode::Fastest);

        let (expected_count, expected_min) = search_schedules(&chargers, 0.0, start_pct.into()).unwrap();
        prop_assert!(plan.is_reachable());
        prop_assert_eq!(plan.stops.iter().filter(|stop| stop.charge_to_pct > 80).count(), expected_count);
        prop_assert!((plan.sum_duration_min() - plan.driving_min - expected_min).abs() < 0.01);
    }
}
