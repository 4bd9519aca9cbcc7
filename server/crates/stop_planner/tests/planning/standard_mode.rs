use road_graph::{Direction, RoadAttributes, RoadClass, RoadGraphBuilder};
use stop_planner::{Availability, Mode, PlanError};

use crate::scenario::*;

#[test]
fn needs_no_stop_within_range() {
    let plan = Scenario::on_motorway(170)
        .with_stations(&[100.0])
        .plan_trip(Mode::Standard);

    assert!(plan.stops.is_empty());
    assert_close(plan.arrive_pct, 40.0);
}

#[test]
fn stops_at_furthest_reachable_charger() {
    let scenario = Scenario::on_motorway(600).with_stations(&[100.0, 270.0, 275.0, 500.0, 510.0]);

    assert_eq!(scenario.plan_stops_km(Mode::Standard), [270, 500]);
}

#[test]
fn prices_the_energy_added_at_a_stop() {
    let plan = Scenario::on_motorway(400)
        .with_stations(&[238.0])
        .plan_trip(Mode::Standard);

    assert_close(plan.stops[0].arrive_pct, 20.0);
    assert_close(plan.stops[0].energy_kwh, 36.0);
    assert_close(plan.sum_cost_try().unwrap(), 360.0);
}

#[test]
fn has_no_total_cost_with_an_unpriced_stop() {
    let mut scenario = Scenario::on_motorway(400);
    scenario.add_station(238.0).price_try_per_kwh = None;

    assert_eq!(scenario.plan_trip(Mode::Standard).sum_cost_try(), None);
}

#[test]
fn keeps_reserve_at_destination() {
    let scenario = Scenario::on_motorway(280).with_stations(&[200.0]);

    assert_eq!(scenario.plan_stops_km(Mode::Standard), [200]);
}

#[test]
fn measures_charger_on_opposite_carriageway_by_road() {
    let mut roads = RoadGraphBuilder::default();
    let create_carriageway =
        |direction| RoadAttributes::with_direction(RoadClass::Motorway, direction);
    roads.add_road(
        &trace_line(0, 450, 0.0),
        create_carriageway(Direction::Forward),
    );
    roads.add_road(
        &trace_line(0, 450, -0.05),
        create_carriageway(Direction::Backward),
    );
    for junction_km in [0.0, 240.0, 285.0, 450.0] {
        roads.add_road(
            &[
                create_point(junction_km, 0.0),
                create_point(junction_km, -0.05),
            ],
            MOTORWAY,
        );
    }
    let mut scenario = Scenario::on_graph(roads.build().unwrap(), 450).with_stations(&[250.0]);
    scenario.add_station_at(create_point(265.0, -0.06));

    for mode in ALL_MODES {
        assert_eq!(scenario.plan_stops_km(mode), [250]);
    }
}

#[test]
fn makes_no_stop_that_lowers_the_charge() {
    let plan = Scenario::on_motorway(400)
        .with_stations(&[10.0])
        .plan_trip(Mode::Standard);

    assert!(plan.stops.is_empty());
    assert_eq!(list_reachability(&plan), [false]);
}

#[test]
fn continues_from_next_charger_after_unreachable_leg() {
    let scenario = Scenario::on_motorway(800).with_stations(&[200.0, 550.0, 560.0, 700.0]);

    assert_eq!(scenario.plan_stops_km(Mode::Standard), [200, 550, 700]);
    assert_eq!(
        list_reachability(&scenario.plan_trip(Mode::Standard)),
        [true, false, true, true]
    );
}

#[test]
fn names_faulty_charger_on_unreachable_leg() {
    let mut scenario = Scenario::on_motorway(400);
    scenario.add_station(250.0).availability = Availability::Faulty;

    for mode in ALL_MODES {
        let plan = scenario.plan_trip(mode);
        assert!(plan.stops.is_empty());
        assert_eq!(plan.legs[0].faulty_charger_ids, [0]);
    }
}

#[test]
fn skips_excluded_charger() {
    let mut scenario = Scenario::on_motorway(400).with_stations(&[200.0]);
    scenario.add_station(250.0).availability = Availability::Excluded;

    for mode in ALL_MODES {
        assert_eq!(scenario.plan_stops_km(mode), [200]);
    }
}

#[test]
fn skips_charger_below_minimum_power() {
    let mut scenario = Scenario::on_motorway(400).with_stations(&[200.0]);
    scenario.add_station(250.0).charger.power_kw = 60.0;
    scenario.request.min_power_kw = 120.0;

    assert_eq!(scenario.plan_stops_km(Mode::Standard), [200]);
}

#[test]
fn prefers_public_charger_to_further_residential_one() {
    let mut scenario = Scenario::on_motorway(450).with_stations(&[250.0, 450.0]);
    scenario.add_station(260.0).charger.is_residential = true;

    for mode in ALL_MODES {
        assert_eq!(scenario.plan_stops_km(mode), [250]);
    }
}

#[test]
fn uses_residential_charger_when_no_other_is_reachable() {
    let mut scenario = Scenario::on_motorway(450).with_stations(&[450.0]);
    scenario.add_station(260.0).charger.is_residential = true;

    for mode in ALL_MODES {
        assert_eq!(scenario.plan_stops_km(mode), [260]);
    }
}

/// A charger 3 km east of km 245, at the end of a dead end of 8 km.
fn create_long_detour_scenario() -> Scenario {
    let mut roads = create_motorway_builder(400);
    roads.add_road(
        &[
            create_point(240.0, 0.0),
            create_point(240.0, 3.0),
            create_point(245.0, 3.0),
        ],
        MOTORWAY,
    );
    let mut scenario = Scenario::on_graph(roads.build().unwrap(), 400);
    scenario.add_station_at(create_point(245.0, 3.0));
    scenario
}

#[test]
fn prefers_earlier_charger_to_long_detour() {
    let scenario = create_long_detour_scenario().with_stations(&[200.0]);

    assert_eq!(scenario.plan_stops_km(Mode::Standard), [200]);
}

#[test]
fn counts_long_detour_when_no_other_charger_is_reachable() {
    let plan = create_long_detour_scenario().plan_trip(Mode::Standard);

    assert_close(plan.stops[0].at_km, 248.0);
    assert_close(plan.distance_km, 416.0);
}

#[test]
fn ignores_charger_over_5_km_from_line() {
    let mut roads = create_motorway_builder(400);
    roads.add_road(
        &[create_point(240.0, 0.0), create_point(240.0, 5.2)],
        MOTORWAY,
    );
    let mut scenario = Scenario::on_graph(roads.build().unwrap(), 400);
    scenario.add_station_at(create_point(240.0, 5.2));

    assert!(scenario.plan_trip(Mode::Standard).stops.is_empty());
}

#[test]
fn ignores_charger_over_2_km_from_road() {
    let mut scenario = Scenario::on_motorway(400);
    scenario.add_station_at(create_point(240.0, 2.2));

    assert!(scenario.plan_trip(Mode::Standard).stops.is_empty());
}

#[test]
fn counts_endpoint_gap_as_distance() {
    let mut scenario = Scenario::on_motorway(100);
    scenario.request.origin = create_point(0.0, 12.0);

    let plan = scenario.plan_trip(Mode::Standard);

    assert_close(plan.origin_gap_km, 12.0);
    assert_close(plan.arrive_pct, 90.0 - 112.0 / KM_PER_PCT);
}

#[test]
fn rejects_endpoint_over_15_km_from_road() {
    let mut scenario = Scenario::on_motorway(100);
    scenario.request.destination = create_point(100.0, 15.5);

    assert_eq!(
        scenario.try_plan_trip(Mode::Standard).unwrap_err(),
        PlanError::DestinationOffRoad
    );
}

#[test]
fn routes_to_connected_road_beside_isolated_car_park() {
    let mut roads = create_motorway_builder(100);
    let aisle = [create_point(50.0, 0.08), create_point(50.1, 0.08)];
    roads.add_road(&aisle, RoadAttributes::new(RoadClass::Service));
    let mut scenario = Scenario::on_graph(roads.build().unwrap(), 100);
    scenario.request.destination = aisle[0];

    assert_close(scenario.plan_trip(Mode::Standard).distance_km, 50.08);
}

#[test]
fn plans_trip_of_zero_length() {
    let mut scenario = Scenario::on_motorway(100);
    scenario.request.destination = scenario.request.origin;

    for mode in ALL_MODES {
        let plan = scenario.plan_trip(mode);
        assert_close(plan.arrive_pct, 90.0);
        assert_eq!(plan.profile.len(), 2);
    }
}

#[test]
fn ferry_takes_time_but_no_charge() {
    let mut roads = create_motorway_builder(100);
    let ferry = RoadAttributes {
        duration_min: Some(60.0),
        ..RoadAttributes::new(RoadClass::Ferry)
    };
    roads.add_road(&[create_point(100.0, 0.0), create_point(120.0, 0.0)], ferry);
    roads.add_road(&trace_line(120, 190, 0.0), MOTORWAY);

    let plan = Scenario::on_graph(roads.build().unwrap(), 190).plan_trip(Mode::Standard);

    assert_close(plan.driving_min, 85.0 + 60.0);
    assert_close(plan.arrive_pct, 40.0);
}

#[test]
fn profile_has_arrival_and_departure_at_a_stop() {
    let plan = Scenario::on_motorway(400)
        .with_stations(&[238.0])
        .plan_trip(Mode::Standard);

    let at_stop = plan
        .profile
        .iter()
        .filter(|point| point.at_km == plan.stops[0].at_km);
    let charges_pct: Vec<f64> = at_stop.map(|point| point.charge_pct.round()).collect();
    assert_eq!(charges_pct, [20.0, 80.0]);
}
