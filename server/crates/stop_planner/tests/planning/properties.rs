//! Invariants of every mode on seeded random networks.

use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use road_graph::{Direction, RoadAttributes, RoadClass, RoadGraphBuilder};
use stop_planner::{Availability, Conditions, Mode, Plan};

use crate::replay::measure_leg_distances_km;
use crate::scenario::*;

const LENGTH_KM: u32 = 900;

/// A road that leaves the main road, bends east or west, and rejoins it or ends.
#[derive(Clone, Debug)]
struct Branch {
    from_km: u32,
    length_km: u32,
    east_km: f64,
    class: RoadClass,
    direction: Direction,
    has_exit: bool,
}

#[derive(Clone, Debug)]
struct StationInput {
    north_km: f64,
    east_km: f64,
    power_kw: f64,
    price_try_per_kwh: Option<f64>,
    is_residential: bool,
    is_faulty: bool,
}

#[derive(Clone, Debug)]
struct Instance {
    branches: Vec<Branch>,
    stations: Vec<StationInput>,
    start_pct: f64,
    reserve_pct: u8,
    target_pct: u8,
    conditions: Option<Conditions>,
}

prop_compose! {
    fn generate_branch()(
        from_step in 0..170_u32,
        step_count in 1..10_u32,
        east_km in -6.0..6.0,
        class in prop::sample::select(vec![RoadClass::Motorway, RoadClass::Secondary]),
        direction in prop::sample::select(vec![Direction::Both, Direction::Forward, Direction::Backward]),
        has_exit in prop::bool::weighted(0.8),
    ) -> Branch {
        Branch { from_km: from_step * 5, length_km: step_count * 5, east_km, class, direction, has_exit }
    }
}

prop_compose! {
    fn generate_station()(
        north_km in 0.0..f64::from(LENGTH_KM),
        east_km in -4.0..4.0,
        power_kw in 25.0..300.0,
        price_try_per_kwh in prop::option::weighted(0.9, 7.0..17.0),
        is_residential in prop::bool::weighted(0.1),
        is_faulty in prop::bool::weighted(0.1),
    ) -> StationInput {
        StationInput { north_km, east_km, power_kw, price_try_per_kwh, is_residential, is_faulty }
    }
}

prop_compose! {
    fn generate_instance()(
        branches in prop::collection::vec(generate_branch(), 5..40),
        stations in prop::collection::vec(generate_station(), 0..90),
        start_pct in 0.0..=100.0,
        reserve_pct in 0..30_u8,
        target_pct in 50..=100_u8,
        speed_kmh in prop::option::weighted(0.3, 80.0..150.0),
        temperature_c in prop::option::weighted(0.3, -15.0..40.0),
    ) -> Instance {
        let conditions = Conditions::from_optional(speed_kmh, temperature_c);
        Instance { branches, stations, start_pct, reserve_pct, target_pct, conditions }
    }
}

fn build_scenario(instance: &Instance) -> Scenario {
    let mut roads = RoadGraphBuilder::default();
    roads.add_road(
        &trace_line(0, LENGTH_KM, 0.0),
        RoadAttributes::new(RoadClass::Trunk),
    );
    for branch in &instance.branches {
        let to_km = branch.from_km + branch.length_km;
        let mut points = vec![create_point(branch.from_km.into(), 0.0)];
        points.extend(trace_line(branch.from_km, to_km, branch.east_km));
        points.extend(branch.has_exit.then(|| create_point(to_km.into(), 0.0)));
        roads.add_road(
            &points,
            RoadAttributes::with_direction(branch.class, branch.direction),
        );
    }
    let terrain =
        |coordinate| Some((900.0 + 800.0 * (get_north_km(coordinate) / 25.0).sin()) as f32);
    let mut scenario = Scenario::on_graph(roads.build_with_terrain(&terrain).unwrap(), LENGTH_KM);
    for input in &instance.stations {
        let station = scenario.add_station_at(create_point(input.north_km, input.east_km));
        station.charger.power_kw = input.power_kw;
        station.charger.is_residential = input.is_residential;
        station.price_try_per_kwh = input.price_try_per_kwh;
        if input.is_faulty {
            station.availability = Availability::Faulty;
        }
    }
    scenario.request.start_pct = instance.start_pct;
    scenario.request.reserve_pct = instance.reserve_pct.into();
    scenario.request.target_pct = instance.target_pct;
    scenario.request.conditions = instance.conditions;
    scenario
}

/// The arrival charge at the end of each leg, by the flat factor and the polyline's length.
fn replay_arrivals_pct(scenario: &Scenario, plan: &Plan) -> Vec<f64> {
    let stops: Vec<_> = plan
        .stops
        .iter()
        .map(|stop| scenario.stations[stop.charger_id].charger.coordinate)
        .collect();
    let targets_pct = plan.stops.iter().map(|stop| f64::from(stop.charge_to_pct));
    std::iter::once(scenario.request.start_pct)
        .chain(targets_pct)
        .zip(measure_leg_distances_km(&plan.polyline, &stops))
        .map(|(departure_pct, distance_km)| departure_pct - distance_km / KM_PER_PCT)
        .collect()
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 100,
        rng_seed: RngSeed::Fixed(2),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn replayed_polyline_keeps_reserve_on_reachable_legs(instance in generate_instance()) {
        let scenario = build_scenario(&instance);
        for mode in ALL_MODES {
            let plan = scenario.plan_trip(mode);
            for (leg, arrival_pct) in plan.legs.iter().zip(replay_arrivals_pct(&scenario, &plan)) {
                prop_assert!(!leg.is_reachable || arrival_pct >= scenario.request.reserve_pct);
            }
        }
    }

    #[test]
    fn profile_keeps_reserve_on_reachable_plans(instance in generate_instance()) {
        let scenario = build_scenario(&instance);
        for plan in ALL_MODES.map(|mode| scenario.plan_trip(mode)) {
            let lowest_pct = plan.profile.iter().map(|point| point.charge_pct).fold(100.0, f64::min);
            prop_assert!(!plan.is_reachable() || lowest_pct >= scenario.request.reserve_pct);
        }
    }

    #[test]
    fn every_stop_is_usable_and_adds_charge(instance in generate_instance()) {
        let scenario = build_scenario(&instance);
        for stop in ALL_MODES.into_iter().flat_map(|mode| scenario.plan_trip(mode).stops) {
            prop_assert_eq!(scenario.stations[stop.charger_id].availability, Availability::Usable);
            prop_assert!(f64::from(stop.charge_to_pct) > stop.arrive_pct && stop.charge_to_pct <= 100);
        }
    }

    #[test]
    fn optimized_modes_have_no_more_gaps_than_standard(instance in generate_instance()) {
        let scenario = build_scenario(&instance);
        let [standard, fastest, cheapest] = ALL_MODES
            .map(|mode| scenario.plan_trip(mode).legs.iter().filter(|leg| !leg.is_reachable).count());
        prop_assert!(fastest <= standard && cheapest <= standard);
    }

    #[test]
    fn fastest_is_never_slower_than_standard(instance in generate_instance()) {
        let scenario = build_scenario(&instance);
        let [standard, fastest] = [Mode::Standard, Mode::Fastest].map(|mode| scenario.plan_trip(mode));
        if standard.is_reachable() && standard.destination_charger.is_some_and(|charger| charger.is_reachable) {
            prop_assert!(fastest.sum_duration_min() <= standard.sum_duration_min() + 1e-6);
        }
    }

    #[test]
    fn cheapest_costs_no_more_than_fastest_within_time_limit(instance in generate_instance()) {
        let scenario = build_scenario(&instance);
        let [fastest, cheapest] = [Mode::Fastest, Mode::Cheapest].map(|mode| scenario.plan_trip(mode));
        prop_assert!(cheapest.sum_duration_min() <= fastest.sum_duration_min() * 1.15 + 1e-6);
        if let (Some(cheapest_try), Some(fastest_try)) = (cheapest.sum_cost_try(), fastest.sum_cost_try()) {
            prop_assert!(cheapest_try <= fastest_try);
        }
    }
}
