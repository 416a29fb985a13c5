// FROZEN: people write addresses down, and adding, removing or moving one word moves them all.
//
// Chosen from SCOWL, Copyright 2000-2016 by Kevin Atkinson. Permission to use, copy, modify,
// distribute and sell these word lists, the associated scripts, the output created from the
// scripts, and its documentation for any purpose is hereby granted without fee, provided that the
// above copyright notice appears in all copies and that both that copyright notice and this
// permission notice appear in supporting documentation. Kevin Atkinson makes no representations
// about the suitability of this array for any purpose. It is provided "as is" without express or
// implied warranty.
export const WORDS: readonly string[] = `
aardvark aback abacus abaft abalone abash abate abated abatement abating abbess abbey abbot
abbreviate abbreviated abdicate abdicated abdication abdomen abdominal abeam abed abet abetted
abetting abeyance abide abiding ability abjure ablative able abler ablest abloom ablution ably
abnegate aboard abode abolish abolished abolishing abolition abound abounded abounding about above
aboveboard abrade abraded abrasion abrasive abrasively abreast abridge abridged abridging abroad
abrogate abrogated abrupt abruptly abruptness abscissa abscond absconded absconding absence absent
absentee absenteeism absenting absently absinthe absolute absolutely absolution absolve absolved
absolving absorb absorbed absorbent absorbing absorption abstain abstained abstaining abstention
abstinence abstinent abstract abstracted abstraction abstruse absurd absurdity absurdly abundance
abundant abundantly abut abutment abutting abuzz acacia academia academic academy acanthus accede
acceded accelerate accelerated accelerator accent accented accentuate accentuated accept acceptable
acceptably acceptance accepted accepting access accessed accessible accessing accession accessory
acclaim acclaimed acclimate acclimated acclimating accolade accommodate accompanied accompanist
accompany accomplish accord accordance accorded according accordingly accordion account accountable
accountancy accountant accounted accounting accredit accredited accrediting accrual accrue accrued
accruing accumulate accumulated accuracy accurate accurately accustom accustomed ace aced acerbic
acerbity acetate acetone acetylene achievable achieve achieved achievement achiever achieving achoo
acid acidic acidify acidity acidly acknowledge acme acolyte aconite acorn acoustic acoustical
acquaint acquainted acquainting acquiesce acquiesced acquiescing acquire acquired acquirer
acquiring acquisition acquit acquittal acquitted acquitting acre acreage acrid acrimony acrobat
acrobatic acronym across acrostic acrylic act acted acting actinium action actionable activate
activated activating activation active actively activism activist activity actor actress actual
actuality actually actuarial actuary actuate actuated actuating actuator acuity acumen acupuncture
acute acutely acuteness adage adagio adamant adamantly adapt adaptable adaptation adapted adapting
adaption adaptive add added addend addendum adding additional additive addle addled addling address
addressed addressee addressing adduce adduced adenoid adenoidal adept adeptly adeptness adequacy
adequate adequately adhere adhered adherence adherent adhering adhesion adhesive adiabatic adipose
adjacent adjectival adjective adjoin adjoining adjourn adjourned adjourning adjournment adjudge
adjudged adjudicate adjudicated adjudicator adjunct adjure adjust adjustable adjusted adjuster
adjusting adjustment adjutant adman administer admirable admirably admiral admiration admire
admired admirer admiring admiringly admissible admission admit admittance admitted admittedly
admitting admixture admonition ado adobe adolescence adolescent adopt adopted adopter adopting
adoption adoptive adorable adorably adoration adore adored adoring adoringly adorn adorned adorning
adornment adrenal adrenaline adrift adroit adroitly adulate adulation adult adulthood advance
advanced advancement advancing advantage advantaged advent adventure adventurer adventuring
adventurous adverb adverbial adversary adverse adversely adversity advert adverted advertise
advertised advertising advice advisable advise advised advisedly advisement advising advisory
advocacy advocate advocated advocating adware aegis aerate aerating aeration aerator aerobic
aerodynamic aerosol aerospace aesthete aesthetic afar affable affably affair affect affectation
affected affecting affection affidavit affiliate affiliated affiliation affinity affirm affirmation
affirmative affirmed affirming affix affixed affluence affluent afford affordable afforded
affording afforest affront affronted aficionado afield afloat aflutter afoot aforesaid afoul afresh
aft after aftercare aftereffect afterglow aftermath afternoon aftershave aftershock aftertaste
again against agape agar agate agave age aged ageless agency agenda agent aggregate aggregating
agile agilely agility agitate agitating agitation agitator agleam aglitter aglow ago agog agrarian
agree agreeable agreeably agreed agreeing agreement agriculture agronomy aground aha ahead ahem
ahoy aid aided aiding aileron aim aimed aiming aimless aimlessly air airborne airbrush airbrushed
aircraft airdrop aired airfare airfield airily airiness airing airless airlift airlifted airline
airliner airmail airman airport airship airspace airstrip airtight airway airworthy airy aisle ajar
akimbo akin alabaster alacrity alarm alarmed alarming alb albacore albatross albeit album albumen
albumin alchemist alchemy alcove alder alderman alderwoman ale alert alerted alerting alertly
alertness alfalfa alfresco alga algebra algebraic algorithm aliased alibi alibied alibiing alien
alienate alienated alienating aliened alienist alight alighted alighting align aligned aligning
alignment alike alimony alive alkali alkaline alkaloid all allay allayed allaying allegation allege
alleged allegedly allegiance alleging allegorical allegory allegro allergen allergic allergist
allergy alleviate alleviated alleviating alley alleyway alliance allied alligator allocate
allocated allocating allocation allot allotment allotted allotting allover allow allowable
allowance allowed allowing alloy alloyed allspice allude alluded alluding allure allured alluring
allusion allusive alluvial alluvium ally allying almanac almighty almond almost aloe aloft aloha
alone along alongside aloof alpaca alpha alphabet alphabetic alpine already alright also alter
alterable alteration altercation altered altering alternate alternated alternately alternating
alternation alternative alternator although altimeter altitude alto altogether altruism altruist
altruistic alum alumna alumnus amalgam amalgamate amaranth amass amassed amassing amateur
amateurish amatory amaze amazed amazement amazing amazingly amazon ambassador amber ambergris
ambient ambiguity ambiguous ambiguously ambition ambitious ambitiously ambivalence ambivalent amble
ambled ambling ambrosia ambulatory ameliorate amen amenable amend amended amending amendment
amenity amethyst amiable amiably amicable amicably amid amigo amino amiss amity ammeter amnestied
amnesty amoeba amoebic amok amorphous amount amounted amounting amour amp amperage ampere ampersand
amphibian amphibious ample amplified amplifier amplify amplifying amplitude amply amulet amuse
amused amusement amusing amusingly anachronism anaconda anaerobic anagram analgesia analgesic
analogous analogy analysis analyst analytic analytical anathema anatomic anatomical anatomist
anatomy ancestor ancestral ancestry anchor anchorage anchored anchoring anchorman anchorwoman
anchovy ancient ancillary and andante andiron android anecdotal anecdote anemone anew angel angelic
angelically angle angled angler angleworm angling angora angst angstrom angular animal animate
animated animating animation animator anime animism animist animus anion anise ankh ankle anklet
anneal annex annexation annexed annexing anniversary annotate annotated annotating annotation
announce announced announcing annoy annoyance annoyed annoying annual annually annuity annul
annular annulled annulling annulment anode anodyne anoint anointed anointing anomalous anomaly anon
anonymity anonymous anonymously anorak another answer answerable answered answering ant antacid
antagonism antagonist ante anteater antebellum antedate anteing antelope antenna anterior anteroom
anthem anther anthill anthology antibiotic antibody antic anticipate anticipated anticlimax
antidote antifreeze antigen antihero antimatter antimony antipasto antipathy antiquate antiquated
antique antiquing antiquity antiseptic antithesis antitoxin antitrust antiviral antivirus antiwar
antler antonym anvil anxious any anybody anyhow anymore anyone anyplace anything anytime anyway
anywhere aorta apace apart apartment aperitif aperture apex aphelion aphid aphorism apiary apiece
aplenty aplomb apocryphal apogee apolitical apologetic apologia apologist apology apostle apostolic
apostrophe apothecary appalling apparatus apparel apparent apparently apparition appeal appealed
appealing appear appearance appeared appearing appease appeased appeasement appeaser appeasing
appellate append appendage appended appending appendix appetite applaud applauded applauding
applause apple applejack applesauce appliance applicable applicant application applicator applied
apply applying appoint appointed appointee appointing appointment apportion apportioned apposite
appraisal appraise appraised appraiser appraising appreciable appreciate appreciated apprehend
apprehended apprentice apprenticed apprise apprised apprising approach approached approaching
approbation appropriate approval approve approved approving approximate apricot apron apse apt
aptitude aptly aptness aqua aquamarine aquanaut aquarium aquatic aquavit aqueduct aqueous aquifer
aquiline arabesque arable arachnid arbiter arbitrarily arbitrary arbitrate arbitration arbitrator
arboreal arboretum arbutus arc arcade arcane arced arch archaeology archaic archaism archbishop
archdiocese archduke arched archenemy archery archest archetypal archetype arching archipelago
architect archival archive archived archiving archivist archly archness archway arcing arctic
ardent ardently arduous arduously are area areal arena argon argosy argot arguable arguably argue
argued argument argyle aria arid aridity aright arise arisen arising aristocracy aristocrat
arithmetic arm armada armadillo armature armband armchair armed armful armhole arming armistice
armlet armpit armrest army aroma aromatic arose around arpeggio arraign arraigned arraigning
arraignment arrange arranged arrangement arranger arranging arrant array arrayed arrival arrive
arrived arriving arrogate arrow arrowroot arroyo art arterial artery artful artfully arthropod
artichoke article articulate articulated artifice artificial artisan artist artiste artistic
artistry artless artlessly artwork arty ascend ascendancy ascended ascending ascension ascent
ascertain ascertained ascetic ascot ascribe ascribed aseptic ash ashcan ashed ashen ashing ashore
ashram ashtray ashy aside ask askance asked askew asking aslant asleep asocial asp asparagus aspect
aspen asperity aspersion asphalt aspic aspirant aspirate aspirated aspiration aspire aspired
aspirin aspiring assay assayed assaying assemblage assemble assembled assembling assembly
assemblyman assert asserted asserting assertion assertive assess asset assiduous assign assigned
assigning assignment assimilate assimilated assistant assize associate associated associating
association associative assort assorted assorting assortment assuage assuaged assume assumed
assuming assumption assurance assure assured assuredly assuring aster asterisk astern asteroid
astir astonish astonished astonishing astound astounded astounding astral astray astride astringent
astrologer astrology astronaut astronomer astronomy astute astutely asunder asymmetry atavism
atavistic atelier athlete athletic atmosphere atmospheric atoll atom atomic atonal atonality atone
atoned atonement atoning atop atrium attach attached attaching attachment attain attainable
attained attaining attainment attar attempt attempted attempting attend attendance attendant
attended attending attention attentive attentively attenuate attest attested attesting attic attire
attired attitude attorney attract attracted attracting attraction attractive attribute attributed
attributing attribution attrition attune attuned atwitter atypical auburn auction auctioned
auctioneer auctioning audacious audacity audible audibly audience audio audit audited auditing
audition auditioned auditioning auditor auditorium auditory auger augment augmented augmenting
augured augury august auk aural aurally aureole auricle auspice auspicious austere austerely
austerity authentic author authored authority authorship auto autocracy autocrat autocratic
autograph autographed automate automated automatic automating automation automaton automobile
automotive autonomous autonomy autopilot autoworker autumn autumnal auxiliary avail available
availed availing avarice avaricious avast avatar avenge avenged avenue aver average averaged
averaging averse aversion avert averted averting avian aviary aviation aviator aviatrix avid
avidity avidly avocado avocation avoid avoidable avoidance avoided avoiding avow avowal avowed
avowedly avowing avuncular await awaited awaiting awake awaken awakened awakening awaking award
awarded awarding aware awareness awash away awe awed aweigh awesome awesomely awestruck awhile
awkward awl awning awoke awoken awry axed axial axing axiom axiomatic axis axle axon azalea azimuth
azure baa babble babbled babbling babied baboon babushka baby babyhood babying babyish babysat
babysit babysitter babysitting bacchanal bachelor bacillus back backbit backbite backbiter
backboard backbone backdate backdated backdrop backed backer backfield backfire backfired
backfiring backgammon background backhand backhanded backhanding backhoe backing backlash backless
backlog backlogged backpack backpacked backpacker backpacking backpedal backrest backslash backslid
backslide backspace backspin backstage backstop backstroke backtrack backtracked backup backward
backwash backwater backyard bacon bacterial bacterium bade badge badger badgered badgering badinage
badminton badmouth badmouthed badmouthing baffle baffled baffling bag bagatelle bagel bagful
baggage bagged bagging baggy bagpipe bah bail bailed bailiff bailing bailiwick bait baited baiting
baize bake baked bakery baking balalaika balance balanced balancing balcony bald balded balder
balding baldly baldness baldy baled baleen baleful baler balky ball ballad balladeer ballast
ballerina ballet balletic ballistic balloon ballooned ballooning ballot balloting ballpark
ballplayer ballpoint ballroom bally ballyhoo balm balmy baloney balsa balsam balsamic baluster
bamboo banana band bandage bandaged bandaging banded bandied banding bandstand bandwagon bandwidth
bandy bandying bane baneful bang banged bangle banister banjo banjoist bank bankable bankbook
banked banker banking banknote bankroll bankrolled banquet banqueting banshee bantam banter
bantering banyan baobab bar barb barbacoa barbecue barbecued barbecuing barbed barbell barber
barbering barberry barbershop barbing bardic bared barefaced barefoot barefooted barehanded barely
bareness barer barest bargain bargained bargainer bargaining barge barged barging barista baritone
barium bark barked barking barley barmaid barman barn barnacle barnstorm barnyard barometer
barometric baroness baronet baronial barony baroque barrack barracuda barrage barred barrel barren
barrette barricade barricaded barricading barrier barring barrio barrister barroom barrow bartender
barter bartered bartering basal basalt base baseball baseboard based baseless baseline basely
baseman basement baseness baser basest bash bashed bashful bashfully bashing basic basically basil
basilica basin basing basis bask basked basket basketball basking bass bassinet bassist basso
bassoon bast basted baster basting bastion bat batch batched batching bath bathe bathed bather
bathhouse bathing bathmat bathrobe bathroom bathtub batik baton batsman battalion batted batten
battened batter battery batting battle battled battlement battler battleship battling bauble baud
bauxite bawling bay bayberry baying bayou bazaar beach beached beachhead beaching beacon bead
beaded beadier beading beady beagle beak beaked beaker beam beamed beaming bean beaned beaning bear
bearable beard bearded bearding bearer bearing bearish bearskin beast beastly beat beatific beatify
beatnik beau beauteous beautician beautified beautiful beautifully beautify beautifying beauty
beaver beavering bebop becalm becalmed became because beck beckon beckoned beckoning become
becoming bed bedazzle bedded bedding bedeck bedecked bedfellow bedlam bedraggle bedrock bedroll
bedroom bedside bedspread bedstead bedtime bee beechnut beef beefed beefing beefy beehive beekeeper
beeline been beep beeped beeper beeping beer beery beeswax beetle beetled befall befallen befalling
befell befit befitting befog before beforehand befriend befriended befriending befuddle befuddled
beg began begat beget begetting begged begging begin beginner beginning begone begonia begot
begotten begrudge begrudged begrudging beguile beguiled beguiling begun behalf behave behaved
behaving beheld behemoth behest behind behold beholden beholder beholding beige being belated
belatedly belay belaying belfry belie belied belief believable believe believed believer believing
bell belladonna bellboy belled bellhop bellicose bellied belligerent belling bellow bellowed
bellowing belly bellyache bellyaching bellybutton bellyful bellying belong belonged belonging
beloved below belt belted belting beltway belying bemoan bemoaning bemuse bemused bench benched
benching benchmark bend bending bendy beneath benediction benefactor benefice beneficial
beneficiary benefit benefited benefiting benevolence benevolent benighted benign benignly bent
benumb benzene bequeath bequeathed bequeathing bequest berate berated berating beret berm berried
berry berthed berthing beryl beryllium beseech beseeching beset besetting beside besmirch besom
besot besotted besought bespeak bespoke bespoken best bested bestiary besting bestir bestow
bestowal bestowed bestowing bestride bestrode bestseller bet beta betake betaken bethink betide
betoken betokened betook betroth betrothal betrothed better bettered bettering betterment betting
between betwixt bevel beverage bevy bewail beware bewared bewilder bewildered bewildering bewitch
bewitching beyond biannual biased biasing biathlon bib bibulous bicep bicker bickered bickering
bicuspid bicycle bicycling bid bidden bidder bidding bide biding biennial bifocal bifurcate big
bigger biggest biggie biggish bighorn bigness bigwig bike biked biker biking bikini bilateral
bilaterally bilge bilingual bilk bilked bilking bill billboard billet billeted billeting billfold
billing billion billionaire billionth billowed billowing billowy bimonthly binary bind binder
bindery binding binge binged bingo binnacle binned binning binocular binomial biochemical
biochemist biographer biography biological biologist biology bionic biorhythm biosphere bipartisan
biped bipedal biplane birch birched bird birdbath birdcage birded birdhouse birdie birdied birding
birdseed biretta birth birthday birthed birthing birthmark birthplace birthrate birthright
birthstone biscuit bisect bisected bisection bisector bishop bismuth bison bisque bistro bit
bitcoin bite biter biting bitingly bitmap bitten bitter bittern bittersweet bitty bitumen bivalve
bivouac biweekly blab blabbed blabber blabbing blackberry blackbird blackboard blackjack blackout
blacksmith blacktop blade bladed blah blame blanch blanched blanching blancmange bland blander
blandly blandness blank blanked blanket blanketed blanketing blanking blankly blankness blare
blared blaring blarney blast blasted blasting blastoff blatant blatantly blazon blazoned bleach
bleached bleaching bleak bleaker bleakest bleakly bleakness blearily bleary bleat bleated bleating
bleep bleeped bleeping blemish blemished blench blenched blend blended blender blending bless
blessed blessedly blessing blimp blindside blindsided bling blink blinked blinker blinking blintz
blip bliss blissful blissfully blithe blithely blitz blitzed blitzing blizzard bloat bloater
bloating blob blobbed block blockade blockage blockbuster blocked blocker blockhouse blocking blog
blogged blogging blond bloom bloomed bloomer blooming blooper blossom blossomed blossoming blot
blotch blotched blotching blotchy blotted blotter blotting blouse bloused blow blowing blown
blowout blowtorch blowup blowy blubber blubbered blubbering blue bluebell blueberry bluebird blued
bluefish bluegrass blueness bluenose blueprint blueprinted bluer bluff bluffed bluffer bluffing
bluing bluish blunder blundered blunderer blundering blunt blunted bluntly bluntness blur blurb
blurred blurring blurry blurt blurted blurting blush blushed blusher blushing bluster blustered
blustering blustery boa boar board boarded boarding boardroom boardwalk boast boasted boaster
boasting boat boated boater boating boatman bob bobbed bobbin bobbing bobbling bobby bobcat
bobolink bobsled bobsledding bobtail bobwhite bode boded bodega bodice bodied bodily boding bodkin
body bodyguard bodywork bog bogey bogeyman bogged bogging boggle boggled boggling boggy bogie bogus
bohemian boil boiled boiler boilerplate boiling boisterous bola bold bolder boldest boldface boldly
boldness bolero bolster bolstered bolstering bolt bolted bolting bombast bombastic bonanza bonbon
bond bonded bonding bondsman bone boneless bonfire bongo bonier bonito bonnet bonnier bonniest
bonny bonsai bonus bony boo boodle booed boogie boogied boogieing booing book bookcase booked
bookend bookie booking bookish bookkeeper bookkeeping booklet bookmaker bookmaking bookmark
bookmarked bookshelf bookshop bookstore bookworm boom boomed boomerang booming boon boor boorish
boost boosted booster boosting boot bootblack booted bootee booth booting bootleg bootlegged
bootlegger bootlegging bootless bootstrap bop bopped bopping borax border bordered bordering
borderline boredom born boron borough borrow borrowed borrower borrowing borscht bosh boss bossed
bossier bossiest bossily bossiness bossing bossy botanical botanist botany botch botched botching
both bother bothered bothering botnet bottle bottled bottleneck bottler bottling bottom bottomed
bottoming bouffant bought bouillon boulevard bounce bounced bouncer bouncier bounciest bouncing
bouncy bound boundary bounded bounden bounder bounding boundless bounteous bountiful bounty bouquet
bourbon bout boutique bovine bow bowed bower bowing bowl bowler bowlful bowling bowman bowsprit box
boxcar boxed boxer boxing boxwood boxy boy boycott boyfriend boyhood boysenberry brace braced
bracelet bracer bracing bracken bracket bracketed brackish bract brad brag braggart bragged bragger
bragging braid braided braiding braille brain brainchild brained brainiest braining brainstorm
brainy braise braised braising braked brakeman bramble bran branch branched branching brand branded
brandied branding brandish brandished brandishing brandy brandying brash brashly brashness brass
brassy bravado brave braved bravely braver bravery bravest braving bravo bravura brawn brawny
brazen brazenly brazier breach breached bread breadbasket breaded breadfruit breading breadth
breadwinner break breakable breakage breakdown breaker breakfast breakfasted breaking breakneck
breakup breakwater breath breathable breathe breathed breather breathing breathless breathy breed
breeding breeze breezed breezier breezily breezing breezy breviary brevity brew brewery brewing
brick brickbat bricked bricking bricklayer bridal bride bridegroom bridesmaid bridge bridged
bridgehead bridgework bridging bridled brief briefcase briefed briefest briefing briefly brig
brigade brigand bright brighten brightened brightening brighter brightest brightly brightness
brilliance brilliant brilliantly brim brimful brimmed brimming brimstone brindled brine bring
bringer bringing brink briny briquette brisk brisked brisket briskly bristle bristled bristling
bristly brittle broach broached broaching broad broadband broadcast broadcaster broaden broadened
broadening broader broadest broadloom broadly broadside broadsided brocade broccoli brochure brogan
brogue broil broiled broiler broiling broke broker brokerage brokered brokering bromide bromine
bronchus bronco bronze bronzed bronzing brooch brood brooded brooder brooding broody brook brooked
brooking broom broomstick broth brother brotherhood brotherly brought brouhaha brow brown browned
brownie brownish brownout brownstone browse browsed browser browsing bruin brunch brunching
brunette brunt brush brushed brushing brusque bubble bubbled bubbliest bubbling bubbly buccaneer
buck buckboard bucked bucket bucketful bucketing buckeye bucking buckle buckled buckling buckram
bucksaw buckskin buckyball bucolic bud budded budding buddy budge budged budget budgetary budgeted
budgeting budgie budging buff buffalo buffaloed buffed buffer buffered buffering buffet buffeted
buffeting buffing bug bugaboo bugbear bugged bugging buggy bugle bugled bugling build builder
building buildup built builtin bulb bulbous bulge bulged bulging bulgy bulk bulked bulkhead bulkier
bulking bulky bull bulldog bulldogging bulldoze bulldozed bulldozer bulldozing bulled bulletin
bulletproof bullfrog bullheaded bullhorn bulling bullion bullish bullock bullpen bullring bulrush
bulwark bumble bumblebee bumbler bumbling bump bumped bumper bumpier bumping bumptious bumpy bun
bunch bunched bunching bunchy bundle bundled bundling bungalow bungle bungled bungler bungling bunk
bunked bunker bunkhouse bunking bunkum bunny bunt bunted bunting buoy buoyancy buoyant buoyantly
buoyed buoying burble burbled burbling burden burdensome burdock bureau bureaucracy bureaucrat burg
burgeon burgeoning burger burlap burliness burly burn burner burnish burnished burnishing burnoose
burnout burnt burp burped burping burr burred burring burrito burrowed burrowing bursar bursary
burst bursting bus busboy busby bush bushel bushier bushing bushwhack bushy busied busier busiest
busily business businessman bust busted busting bustle bustled bustling busy busybody busying
busyness busywork but butane butler butte buttercup butterfat butterfly buttermilk butternut button
buttoned buttonhole buttonholed buttoning buttress buttressed buttressing buy buyer buying buyout
buzz buzzard buzzed buzzer buzzing buzzword bygone bylaw byline bypass bypassed bypassing byplay
byproduct bystander byway byword cab cabal cabana cabaret cabbage cabbed cabbing cabby caber cabin
cabinet cable cabled cablegram cabling caboodle caboose cacao cachet cackle cackled cackling
cacophony cactus cad caddie caddied caddish caddying cadence cadenza cadet cadge cadging cadmium
cadre caduceus caesura cafeteria caffeine cage caged cagey cagier cagiest cagily caginess caging
cahoot cairn caisson cajole cajoled cajolery cajoling cake caked caking calabash calamine calcified
calcify calcine calcining calcite calcium calculate calculated calculating calculation calculator
calculus calendar calendared calf calfskin calibrate calibrated calibrating calibration calico call
callable called caller calligraphy calling calliope callous calloused callously callousness callow
callused calm calmed calmer calming calmly calmness caloric calorie calumny calve calypso calyx cam
camaraderie camber cambium cambric camcorder came camel camellia cameo camera cameraman camisole
camouflage camouflaged camp campaign campaigned campaigner campaigning campanile camped camper
campfire campground camphor camping campsite campus campy camshaft can canal canard canary canasta
cancan cancel candid candidacy candidate candidly candied candle candled candlelight candlestick
candy cane caned canine caning canister canned cannery canniest cannily canning cannon cannonball
cannot canny canoe canoed canoeing canoeist canonical canopy cant cantaloupe cantata canteen canter
cantering canticle canto canton canvasing canvass canvassed canvassing canyon cap capability
capable capably capacious capacitance capacitor capacity cape caped caper capered capering
capillary capital capitalism capitalist capitol capitulate capitulated caplet capon capped capping
cappuccino caprice capricious capstan capsule captain captaincy captained captaining caption
captious captivate captivated captivating capture captured capturing car carafe caramel carapace
carat caravan caraway carbide carbon carbonate carbonated carboy card cardboard carded carder
cardigan cardinal carding cardio cardiogram cardiology cardsharp care cared careen careened
careening career careering carefree careful carefully carefulness caregiver careless carer caret
caretaker careworn carfare cargo caribou caricature caricatured carillon caring carmine carnation
carnelian carnival carnivore carnivorous carol carom caromed carotid carousal carouse caroused
carousel carousing carp carpal carped carpel carpenter carpentry carpet carpetbag carpeted
carpeting carping carport carpus carriage carriageway carried carrier carrot carroty carry carryall
carrying carryout cart carted cartel cartilage carting cartography carton cartoon cartooned
cartooning cartoonist cartridge cartwheel cartwheeled carve carved carvery carving caryatid cascade
cascaded cascading case cased casein caseload casement casework caseworker cash cashback cashed
cashew cashier cashiered cashing cashmere casing casino cask cassava casserole cassette cassia
cassock cast castanet castaway castigate castle castled castoff casual casually casualness casuist
casuistry cat catalpa catalyst catalytic catamaran catapult catapulted catapulting cataract catbird
catboat catch catchall catcher catchier catching catchment catchphrase catchy catechism categorical
category cater catered caterer catering caterpillar catfish catgut catharsis cathartic cathedral
cathode cation catkin catnap catnapped catnip cattail cattiest cattily cattiness cattle cattleman
catty catwalk caucus caucused caught cauldron cauliflower caulk caulked caulking causal causality
causally causation causative cause caused causer causeway causing caustic caution cautionary
cautioned cautious cautiously cavalcade cavalier cavalry cave caveat caved caveman cavern cavernous
caviar cavil caving cavity cavort cavorting caw cawed cawing cayenne cease ceased ceasefire
ceaseless ceaselessly ceasing cedar ceded cedilla ceiling celebrant celebrate celebrated
celebrating celebration celebrity celerity celery celesta celestial cellar cellist cello cellophane
cellular cellulite celluloid cellulose cement cemented censorship censure censured census centaur
centenary centennial centigrade centigram centime centipede central centrally centrifuge centrist
century cephalic ceramic cerebellum cerebral cerebrum ceremonial ceremonious ceremony cerise
certain certainly certainty certifiable certificate certified certify certifying certitude cerulean
cessation cession cetacean chafe chafed chaff chaffed chaffing chafing chain chained chaining
chainsaw chair chaired chairing chairlift chairman chairperson chairwoman chaise chalet chalice
chalk chalkboard chalked chalking chalky challenge challenged challenger challenging chamber
chambermaid chambray chameleon chamois champ champagne champed champing champion championed
championing chance chanced chancel chancellor chancery chancy chandelier chandler change changeable
changed changeling changeover changer changing channel chant chanted chanter chanting chap chapel
chaperoned chaperoning chaplain chaplet chapped chapping chappy chapter char character charade
charcoal charge chargeable charger charging charily chariot charisma charismatic charitable
charitably charity charlatan charm charmed charmer charming charmingly charred charring chart
charted charter chartered chartering charting charwoman chary chase chased chaser chasing chasm
chassis chastely chasten chastened chasuble chat chatted chatter chatterbox chattered chattily
chatting chatty chauffeur chauffeured cheap cheapen cheapened cheaper cheapest cheaply cheapness
cheapskate checklist checkmate checkout checkpoint checkroom checkup cheddar cheek cheekbone
cheeked cheekily cheeking cheeky cheep cheeped cheeping cheer cheered cheerful cheerfully cheerier
cheeriest cheerily cheering cheerleader cheery cheese cheesecake cheesecloth cheesed cheesier
cheesiest cheesing cheesy cheetah chef chemical chemically chemise chemist chemistry chenille
cherish cherished cherishing cheroot cherry cherub cherubic chervil chess chessboard chessman chest
chested chestnut chevron chew chewed chewer chewing chewy chi chic chicanery chicer chicest chichi
chick chickadee chicken chickened chickening chickpea chickweed chicle chicory chief chiefest
chiefly chieftain chiffon chigger chignon child childbirth childcare childhood childish childlike
childproof chill chilled chiller chilling chilly chime chimed chimera chiming chimney chimp
chimpanzee chin chinchilla chinless chinned chinning chino chintz chintzy chip chipmunk chipped
chipper chipping chippy chiropody chirp chirped chirpier chirping chirpy chirrup chisel chit
chitchat chitin chivalrous chivalry chive chloride chlorinate chlorinated chlorine chlorophyll
chocked chocolate choice choicest choir choler cholesterol chomp chomped chomping choose chooser
choosing choosy chop chopped chopper choppered choppering choppily choppiness chopping choppy
chopstick choral chord chore choreograph chorister chortle chortling chorus chorusing chose chosen
chow chowder chowed chowing christen christened christening chromatic chrome chromed chroming
chromium chromosome chronic chronically chronicle chronicled chronicling chronology chrysalis chuck
chucked chucking chuckle chuckled chuckling chum chummed chumming chummy chump chunk chunked church
churchgoer churchman churchyard churl churlish churn churned churning chute chutney chutzpah
ciabatta cicada cider cigar cigarette cigarillo cilantro cilium cinch cinched cinchona cincture
cinder cindering cinema cinematic cinnabar cinnamon cipher ciphering circa circadian circle circled
circlet circling circuit circuiting circuitous circuitry circular circulate circulated circulating
circulation circulatory circumflex circumvent circus cirrus cistern citadel citation cited citing
citric citron citrus city civet civic civil civilian civility civilly clack clacked clacking clad
cladding claim claimant claimed claimer claiming clairvoyant clam clambake clamber clambered
clammed clammiest clamming clammy clamp clampdown clamped clamping clan clandestine clang clanged
clanging clank clanked clanking clannish clap clapboard clapped clapping claptrap claret clarified
clarify clarifying clarinet clarion clarity clash clasp clasped clasping class classed classic
classical classically classier classiest classified classify classifying classing classless
classmate classroom classy clatter clattering clause clavicle claw clawed clawing clay clayey
clayier clayiest clean cleaned cleaner cleanest cleaning cleanliness cleanly cleanness cleanse
cleansed cleanser cleansing cleanup clear clearance cleared clearer clearest clearing clearly
clearness cleat cleave cleaved cleaver cleaving clef cleft clematis clemency clement clench
clenched clenching clergy clergyman cleric clerical clerk clerked clerking clever cleverer
cleverest cleverly cleverness clew click clicked clicker clicking client cliff cliffhanger
climactic climate climatic climb climbed climber climbing clime clinch clinched clincher clinching
cling clinger clinging clingy clinic clinical clinically clinician clink clinked clinker clinking
clip clipboard clipped clipper clipping clique cliquey cliquish cloak cloaked cloaking cloakroom
cloche clock clocked clocking clockwise clockwork clod clog clogged clogging cloister cloistered
clomp clomped clomping clone cloned cloning clop clopping close closed closely closeness closeout
closer closest closet closeted closing closure clot cloth clothe clothed clothesline clothespin
clothier clothing clotted clotting cloture cloud cloudburst clouded cloudier clouding cloudless
cloudy clout clouted clove cloven clover clown clowned clowning clownish cloy cloying club clubbed
clubbing clubhouse cluck clucked clucking clue clued clueless cluing clump clumped clumping clumpy
clumsier clumsiest clumsily clumsiness clumsy clung clunk clunked clunker clunky cluster clustered
clustering clutch clutched clutching clutter cluttered cluttering coach coached coaching coachman
coagulant coagulate coagulated coagulating coagulation coal coaled coalesce coalesced coalescing
coaling coalition coarsely coarsen coarseness coast coastal coasted coaster coasting coastline coat
coated coating coauthor coax coaxed coaxing cob cobalt cobber cobble cobbled cobbler cobblestone
cobbling cobra cobweb coccus coccyx cochlea cocoa coconut cocoon cocooned cod coda codded codding
coddle coddled coddling code coded coder codex codfish codicil codify codifying coding coed
coefficient coequal coeval coexist coexisted coexistence coexisting coffee coffeehouse coffeepot
coffer cog cogency cogent cogently cogitate cognac cognate cognition cognitive cognomen cogwheel
cohabit cohabited cohabiting cohere coherence coherent coherently cohesion cohesive cohort coiffing
coiffure coil coiled coiling coin coinage coincide coincided coincidence coincident coinciding
coined coining coke coked coking cola colander cold colder coldest coldly coldness coleslaw
collaborate collage collapsible collar collarbone collared collate collated collateral collating
collation colleague collect collected collecting collection collective collector colleen college
collegian collegiate collide collided colliding collie colliery colloid colloquial colloquy collude
colluded collusion cologne colon colonist colony colossal colossus colt coltish column columnist
comb combat combatant combating combative combed combination combine combined combing combining
combo combustible combustion come comeback comedian comedic comedienne comedown comedy comely comer
comestible comet comeuppance comfier comfort comfortable comfortably comforted comforter comforting
comfy comic comical comically coming comity comma command commandant commanded commandeer
commanding commandment commando commemorate commence commenced commencing commend commendable
commended commending comment commentary commentate commentator commented commenting commerce
commercial commingle commingled commiserate commissary commission commit commitment committal
committed committee committing commodore common commoner commonest commonly commonplace commotion
communal commune communed communicate communing communion communique community commutative commute
commuted commuter commuting compact compacted compacter compaction compactor companion company
comparable comparative compare compared comparing comparison compartment compass compassed
compassion compatible compatriot compel compelled compelling compensate compensated compete
competed competence competency competent competently competing competition competitive competitor
compilation compile compiled compiler compiling complacency complacent complain complained
complaining complaint complement complete completed completely completing completion complex
complexion complexity compliance compliant complicate complicated complicity complied compliment
comply complying component comport compose composed composer composing composite composition
compost composure compote compound compounded compounding comprehend compress compressed
compressing compression compressor comprise comprised comprising compromise compromised compulsion
compulsive compulsory compunction computation compute computed computer computing comrade
comradeship con concatenate concave conceal concealed concealing concealment concede conceded
conceding conceit conceited conceivable conceivably conceive conceived conceiving concentrate
concentric concept conception conceptual concern concerned concerning concert concerted concertina
concerto concession conch concierge conciliate concise concisely conciseness conclave conclude
concluded concluding conclusion conclusive concoct concocted concocting concoction concord
concordance concourse concrete concretely concur concurred concurrence concurrency concurrent
condense condensed condenser condensing condescend condiment condition conditional conditioned
conditioner condo condominium condone condoned condoning condor conduce conducive conduct conducted
conducting conduction conductive conductor conduit cone coned confab confection confederacy
confederate confer conference conferred conferring confess confessed confessing confession
confessor confetti confidant confidante confide confided confidence confident confidently confiding
configure configured confine confined confinement confining confirm confirmed confirming confiscate
confiscated conflict conflicted confluence confluent conform conformed conforming conformist
conformity confound confounded confounding confront confronted confronting confuse confused
confusing confusion confute conga congeal congealed congenial congest congested congestion
congestive congregate congregated congress congressman congruent conic conical conifer coniferous
coning conjecture conjoin conjoined conjoint conjugate conjugated conjugating conjugation
conjunction conjure conjured conjurer conjuring conk conked connect connected connecting connection
connective connector conned conning connivance connive connived conniver conniving connoisseur
connotation connote connubial conquer conquered conquering conqueror conquest conscience conscious
consciously conscript consecrate consecrated consecutive consensus consent consented consenting
consequence consequent conservator conserve conserved conserving consider considerate considered
considering consign consigned consigning consignment consistency consistent consolation console
consoled consolidate consoling consonant consort consorted consorting consortium conspicuous
conspirator conspire conspired conspiring constable constancy constant constantly constituent
constitute constituted constrain constraint constrict constricted construct constructed construe
construed consul consular consulate consult consultancy consultant consulted consulting consumable
consume consumed consumer consumerism consuming consumption contact contacted contacting contain
contained container containing containment contemplate contend contended contender contending
content contented contentedly contention contentment contest contestant contested contesting
context contextual contiguous continent continental contingency contingent continual continually
continuance continue continued continuing continuity continuous continuum contort contorted
contorting contortion contour contoured contouring contract contracted contracting contraction
contractor contractual contradict contrail contraption contrary contrast contrasted contrasting
contravene contravened contribute contributed contributor contrite contrition contrive contrived
contriving control controlled controller controlling controversy contumely conundrum convalesce
convalesced convection convene convened convenience convenient convening convent convention
converge converged convergence converging conversant converse conversed conversely conversing
conversion convert converted converter convertible converting convex convey conveyance conveyed
conveying conveyor convince convinced convincing convivial convoke convoluted convoy cony cooed
cooing cook cookbook cooked cooker cookery cookie cooking cookout cool coolant cooled cooler
coolest cooling coolly coolness cooped cooperate cooperated cooperating cooperation cooperative
cooping coordinate coordinated coordinator coot cop cope coped copied copier copilot coping copious
copiously copped copper copperhead coppery copping copra copse copter copy copycat copying copyist
copyright copyrighted copywriter coquette corded cordial cordiality cordially cording cordite
cordless cordon cordoned cordoning corduroy core cored coriander coring cork corked corker corking
corkscrew corm cormorant corn cornball cornbread corncob cornea corneal corned corner cornered
cornering cornerstone cornet cornice cornier corniest corning cornmeal cornstalk cornstarch
cornucopia corny corolla corollary corona coronation coronet corporal corporate corporation
corporeal corpus corpuscle corral corralled corralling correct corrected correcting correction
corrective correctly correctness corrector correlate correlated correlating correlation correspond
corridor corroborate corrode corroded corroding corrosion corrosive corrugate corrugated
corruptible corsage corsair corset corseted cortex cortical cortisone cosign cosigned cosigning
cosine cosmetic cosmic cosmically cosmology cosmonaut cosplay cosponsor cost costar costed costing
costly costume costumed costumer costuming coterie cotillion cottage cotter cotton cottoned
cottontail cottonwood cottony couch couched couching cougar cough coughed coughing could council
councilman count countable countdown counted countenance counter counteract countered countering
counterpart countersign countess counting countless country countryman countryside county coup
coupe couple coupled couplet coupling coupon courage courageous courier course coursed coursing
court courted courteous courteously courtesy courthouse courtier courting courtly courtroom
courtship courtyard cousin cove covenant cover coverage coverall covered covering coverlet covert
covertly covet coveted coveting covetous covey cow cowbird cowboy cowed cower cowered cowering
cowgirl cowhand cowhide cowing cowl cowlick cowling coworker cowpoke cowslip cox coxcomb coxswain
coy coyly coyness coyote cozen cozened crab crabbed crabber crabbily crabbing crabby crackdown
crackerjack crackle crackled crackling crackup cradle cradled cradling craft crafted craftier
craftiest craftily crafting craftsman crafty crag craggy cram crammed cramming cramp cramped
cramping cranberry crane craned cranial craning cranium crank crankcase cranked crankier crankiest
cranking crankshaft cranky cranny crass crassly crassness crate crated crater crating cravat crave
craved craven cravenly craving craw crawl crawled crawler crawling crawlspace crawly crayfish
crayon creak creaked creaking creaky cream creamed creamer creamery creamier creamiest creaming
creamy crease creased create created creating creation creative creatively creativity creator
creature credence credential credenza credibility credible credibly credit creditable credited
crediting creditor credo credulity credulous creed creel creep creeping creosote crepe crept
crescendo crescent cress crest crested cresting crevasse crevice crew crewed crewing crewman crib
cribbage cribbed cribbing crick cricket cricketer crimp crimped crimping crimson cringe cringed
cringing crinkle crinkled crinkly crinoline crisp crisped crisper crispier crisping crisply
crispness crispy crisscross criterion critic critical criticism critter croak croaked croaking
croaky crochet crocheted crocheting crock crocked crockery crocodile crocus croissant crony
cronyism crook crooked crookedest crooking croon crooned crooner crooning crop cropped cropping
croquet croquette cross crossbar crossbeam crossbow crosscheck crossed crosser crossfire crossing
crossly crossness crossover crossroad crosstown crosswalk crosswise crossword crouch crouched
crouching croup crow crowbar crowd crowded crowding crowed crowing crown crowned crowning crucial
crucially crucible cruet cruise cruised cruiser cruising cruller crumb crumbed crumble crumbled
crumbling crumbly crumby crummiest crummy crumpet crumple crumpled crunch crunched cruncher
crunchier crunching crunchy crush crushed crushing crust crustacean crusted crusting crusty crux
crystal cub cubbyhole cube cubed cubic cubical cubicle cubing cubism cubist cubit cuckoo cucumber
cud cuddle cuddled cuddlier cuddling cuddly cued cuff cuffed cuffing cuisine culinary culminate
culminated culminating culmination culotte culpability culpable culprit cultivate cultivated
cultivating cultivation cultural culturally culture cultured culturing culvert cumbersome cumin
cummerbund cumulative cumulus cuneiform cunning cunninger cunningest cunningly cup cupboard cupcake
cupful cupid cupidity cupola cupped cupping cur curable curacy curate curated curating curative
curator curd curdle curdled curdling cure cured curfew curie curing curio curious curiously curl
curled curler curlew curlicue curling curly curmudgeon currant currency current currently
curriculum curried curry currying curt curtail curtailed curtain curtained curtly curtness
curvaceous curvature curve curved curving curvy cushier cushion cushioned cushy cusp cuspid
cuspidor custard custodial custodian custody custom customarily customary customer cut cutback cute
cutely cuteness cuter cutest cutesy cutey cuticle cutlass cutlery cutlet cutoff cutout cutting
cuttlefish cutup cybernetic cyberspace cyclamen cycle cycled cyclic cyclical cycling cyclist
cyclone cyclonic cyclotron cygnet cylinder cylindrical cynic cynical cynicism cynosure cypress
cytology cytoplasm czarina dab dabbed dabbing dabble dabbled dabbler dabbling dacha dachshund
dactyl dactylic dad daddy dado daemon daffodil daffy daft dahlia daily daintily dainty daiquiri
dairy dairyman daisy dale dalliance dallied dally dallying dam damask dame dammed damming damp
damped dampen dampened dampening damper damping damply dampness damsel damson dance danced dancer
dancing dandelion dander dandiest dandle dandruff dandy dangle dangled dangling dank dankly
dankness dapper dapple dappled dare dared daredevil darer daring daringly dark darken darkened
darkening darker darkly darkness darkroom darling darn darned darnedest darning dart dartboard
darted darter darting dash dashboard dashed dashiki dashing dashingly dastardly database datatype
date dated dateless dateline dater dating dative datum daub daubed daubing daughter daunt daunted
daunting dauntless dauphin davit dawdle dawdled dawdling dawn dawned dawning day daybed daybreak
daydream daydreamed daydreamer daydreaming daylight daytime daze dazed dazing dazzle dazzled
dazzling deacon deaconess deactivate deactivated deafen deafened deafening deal dealer dealership
dealing dealt dean dear dearer dearest dearly dearness deary deb debacle debar debark debarked
debarking debarred debase debased debasement debasing debatable debate debated debater debating
debit debited debiting debonair debrief debriefed debriefing debris debt debtor debug debugged
debugger debugging debunk debunked debunking debut debuted debuting decade decadence decadent decaf
decal decamp decamped decant decanted decanter decathlon decay decayed decaying decency decent
decently decibel decide decided decidedly decider deciding deciduous decimal decimate decimated
decimating decipher deciphered deciphering decision decisive decisively deck decked deckhand
decking declaim declaration declare declared declaring declension decline declined declining decode
decoded decoder decoding decompress decor decorate decorated decorating decoration decorative
decorator decorous decorum decoy decoyed decoying decrease decreased decreasing decree decreed
decreeing decried decry decryption dedicate dedicated dedicating dedication deduce deduced deducing
deduct deducted deductible deducting deduction deductive deed deeded deeding deejay deem deemed
deeming deep deepen deepened deepening deeper deepest deeply deepness deerskin deface defaced
defacing defamatory default defaulted defaulting defend defendant defended defender defending
defensible defensive defensively deference deferential deferment defiance defiant defiantly
deficiency deficit defied definable define defined defining definite definitely definition
definitive deflate deflated deflating deflation deflect deflected deflecting deflection deflector
defogger deforest defray defrayal defrayed defrost defrosted defroster defrosting deft deftly
deftness defunct defuse defusing defy defying degree dehydrate dehydrated dehydration deice deified
deify deign deigned deigning deism deity delay delayed delaying delectable delegate delegated
delegating delegation delete deleted deleterious deleting deletion deli deliberate deliberated
delicacy delicate delicately delicious deliciously delight delighted delightful delighting delimit
delimited delineate delineated deliver deliverance delivered deliverer delivering delivery dell
delta delude deluded deluding delusion delusional delusive deluxe delve delved delving demagogic
demagogue demagogy demand demanded demanding demean demeaned demeaning demerit demesne demigod
demijohn demitasse demo democracy democrat democratic demographic demolish demolished demolishing
demolition demote demoted demotic demoting demotion demount demure demurely demurest demurred den
denature denatured dendrite deniability denial denied denim denominator denote denoted denoting
denouement denounce dense densely denser densest density dent dental dented dentist dentistry
denture deny denying deodorant depart departed departing department departure depend dependable
depended dependence dependency dependent depending depict depicted depicting depiction depilatory
deplane deplaning deplete depleted depleting depletion deploy deployed deploying deployment depose
deposed deposing deposit deposited depositing deposition depositor depository depot deprecate
deprecating depreciate depreciated deprogram depth depute deputy derby derisory derivation
derivative derive derived deriving dermis derogate derogatory derrick derringer dervish descant
descend descendant descended descender descending descent describable describe described describing
description descriptive descriptor descry desert deserted deserter deserting desertion deserve
deserved deservedly deserving desiccated design designate designated designating designation
designed designer designing desirable desire desired desiring desirous desist desisting desk
desktop desperado despite despoil dessert destination destine destined destining destiny desultory
detach detachable detached detaching detachment detail detailed detailing detain detained detect
detectable detected detecting detection detective detector deter detergent determine determined
determining determinism deterred deterrence deterrent deterring dethrone dethroned detour detoured
detouring detox detoxed detoxify detoxing detract detriment detrimental detritus deuce deuterium
devaluation devalue devalued develop developed developer developing development deviate deviated
deviating deviation device devious devise devised devising devoid devolution devolve devolved
devolving devote devoted devotedly devotee devoting devotion devour devoured devouring devout
devoutly dewberry dewdrop dewlap dewy dexterity dexterous dextrose dharma dhoti diadem diagonal
diagonally diagram diagrammed dial dialect dialectic dialysis diameter diamond diaphragm diarist
diary diastolic diatom diatribe dibble dichotomy diciest dictate dictated dictating dictation
dictatorial diction dictionary dictum did didactic diddly diesel diet dietary dieted dietetic
dieting dietitian differ differed difference different differently differing difficult difficulty
diffuse diffused diffusion dig digest digested digestible digesting digestion digestive digging
digit digital digitalis digitally dignified dignify dignifying dignitary dignity digraph digress
digressing digression dilapidated dilate dilated dilating dilation dilator dilatory dilemma
dilettante diligence diligent diligently dill dilly dilute diluted diluting dilution dim dime
dimension dimensional dimer diminish diminished diminishing diminutive dimly dimmed dimmer dimmest
dimming dimness dimple dimpled din dine dined diner dinette ding dinged dinghy dingily dinging
dingo dingy dining dinky dinned dinner dinning dinosaur dint diocesan diocese diode diorama dioxide
dioxin dip diphthong diploma diplomacy diplomat diplomatic dipole dipped dipping dippy direct
directed directing direction directive directly directness director directory dirk dirt dirtied
dirtier dirty disabuse disaffect disaffected disagree disagreed disallow disallowed disappear
disappeared disappoint disarm disarmament disarmed disarming disarray disavow disavowal disavowed
disavowing disband disbanded disbanding disbar disbarment disbarred disbelief disburse disbursed
disbursing disc discard discarded discarding discern discerned discernible discerning discharge
discharged discharging disciple discipline disciplined disclaim disclaimer disclose disclosed
disclosing disclosure disco discoed discoing disconcert disconnect discontent discontinue
discordant discount discounted discounting discourage discouraged discourse discourtesy discover
discovered discoverer discovering discovery discredit discreetly discrepancy discrete discretion
discuss discussed discussing discussion disembark disembarked disembodied disenchant disengage
disengaged disentangle disgorge disgruntle disgruntled disguise disguised disguising dish dished
dishevel dishing dishpan dishrag dishtowel dishwasher dishwater dishy disillusion disinfect
disinfected disinherit disjoint diskette dislike disliked disliking dislocate dislocated
dislocation dislodge dislodged dislodging disloyal disloyalty dismantle dismantled dismantling
dismay dismiss dismissal dismissed dismissing dismissive dismount dismounted dismounting
disobedient disobey disobeyed disobeying disorder disorient disparate disparity dispatch dispatched
dispatcher dispatching dispel dispelled dispelling dispensable dispensary dispense dispensed
dispenser dispensing dispersal disperse dispersed dispersing dispersion dispirit dispirited
displace displaced displacing display displayed displaying displease displeasing disport disposable
disposal dispose disposed disposing disposition dispossess disproof disprove disproved disproving
dispute disqualify disregard disrepair disrepute disrupt disruption dissect dissected dissecting
dissection dissemble disseminate dissension dissented dissenting disservice dissidence dissident
dissimilar dissipate dissipated dissipating dissipation dissociate dissociated dissolute
dissolution dissolve dissolved dissolving dissonance dissonant dissuade dissuaded dissuading
distaff distance distanced distancing distant distantly distaste distasteful distemper distend
distended distending distilled distiller distillery distilling distinct distinction distinctive
distinctly distinguish distort distorted distortion distract distracted distracting distrait
distribute distributed distributor district disturb disturbance disturbed disunite disunity disuse
disused ditch ditched ditching dither ditto dittoed ditty diurnal diva divan dive dived diver
diverge diverged divergence divergent diverging diverse diversified diversify diversion diversity
divert diverted diverting divest divested divesting divide divided dividend divider dividing divine
divined divinely diving divining divinity divisible division divisional divisive divisor divorce
divorced divorcing divot divulge divulged divulging divvied divvy divvying dizzied dizzily
dizziness dizzy dizzying doable docent docile docilely docility dock docked docker docket docking
dockyard doctor doctoral doctorate doctored doctoring doctrinal doctrine docudrama document
documentary documented documenting dodder doddering doddery dodge dodged dodging dodo doer doff
doffed doffing dog dogcatcher dogfight dogfish dogged doggedly doggerel doggone doghouse dogie
dogma dogmatic dogtrot dogwood doily doing dole doled doleful dolefully doling doll dollar dolled
dollhouse dolling dollop dolly dolphin domain dome domed domestic domesticate domesticity domicile
dominance dominant dominate dominated dominating domineer domineering doming dominion domino don
donate donated donating donation done donkey donned donning donnish donor doodad doodle doodled
doodler doodling doohickey door doorbell doorknob doorman doormat doorstep doorway dorm dormancy
dormant dormer dormitory dormouse dorsal dory dosage dose dossier dot dotcom dote doted doth doting
dotingly dotted dotting dotty double doubled doublet doubling doubloon doubly doubt doubted doubter
doubtful doubtfully doubting doubtless dough doughty doughy douse doused dousing dove dovetail
dovish dowager dowdily dowdy dowel down downbeat downed downer downfall downgrade downgraded
downhill downing download downloaded downloading downplay downplayed downpour downright downsize
downsized downsizing downstage downstate downstream downtime downtown downtrodden downturn downward
downwind downy dowry dowsed dowser doxology doyen doze dozed dozen dozing drab drably drabness
drachma draconian draftee drag dragged dragging draggy dragnet dragon dragonfly dragoon drain
drainage drained drainer draining drainpipe drake dram drama dramatic dramatist drank drape draped
drapery draping drastic drastically draw drawback drawbridge drawer drawing drawl drawled drawling
drawn dray dream dreamer dreamiest dreamily dreaming dreamland dreamless dreamlike dreamy dreary
dredge dredged dredging drench drenched drenching dress dressage dressed dresser dressier dressing
dressmaker dressy drew dribble dribbled dribbler dribbling driblet dried driest drift drifted
drifter drifting driftwood drill drilled driller drilling drink drinkable drinker drinking drip
dripped dripping drippy drive drivel driven driver driveway driving drizzle drizzled drizzling
drizzly droll drollery drollest drolly dromedary drone droned droning droop drooped drooping drop
droplet dropout dropped dropper dropping dross drove drover drowse drowsed drowsier drowsily
drowsiness drowsing drowsy drub drubbing drudge drudged drudging druid drum drummed drummer
drumming drumstick dry dryad dryer drying dryness drywall dual dualism duality dub dubbed dubber
dubbing dubiety dubious ducal ducat duchess duchy duck duckbill ducking duckling ducky duct ductile
ducting ductless dud dude duded dudgeon duding due duet duff dug dugout duke dukedom dulcet
dulcimer dull duller dullest duly dumbbell dumbfound dumbfounded dumbwaiter dump dumped dumper
dumping dumpling dumpster dune dungaree dunk dunked dunking dunnest duo duodenal duodenum dupe
duped duplex duplicate duplicated duplicating duplication duplicity durability durable durably
duration duress during dusk dusky dust dustbin dusted duster dustier dusting dustless dustman
dustpan dusty duteous dutiable dutiful dutifully duty duvet dwell dweller dwelling dwelt dwindle
dwindled dwindling dyadic dye dyed dyeing dyer dyestuff dynamic dynamical dynamically dynamism
dynamite dynamited dynamiting dynamo dynastic dynasty each eager eagerly eagerness eagle eaglet ear
earbud eardrum eared earful earl earldom earlier earliest earlobe early earmark earmarked earmuff
earn earned earner earnest earnestly earnestness earning earphone earplug earring earshot earth
earthed earthen earthiness earthling earthly earthward earthworm earthy earwig ease eased easel
easement easier easiest easily easiness easing east eastbound easterly eastern easterner eastward
easy easygoing eat eatable eaten eater eatery eating eave eavesdrop ebb ebbed ebbing ebony
ebullience ebullient eccentric echelon echo echoed echoing eclectic eclipse eclipsed eclipsing
ecliptic ecological ecologist ecology economic economical economist economy ecosystem ecru ecstatic
ecumenical edamame eddied eddy eddying edge edged edgewise edgier edgily edginess edging edgy
edible edict edification edifice edified edify edifying edit editable edited editing edition editor
editorial editorship educable educate educated educating education educational educator eel eerie
efface effaced effect effected effecting effective effectively effectual effete efficacy efficiency
efficient efficiently effigy effluent effort effortless effrontery effulgent effusion effusive
effusively egalitarian egg eggbeater egged egghead egging eggnog eggplant eggshell ego egocentric
egoism egoist egoistic egotism egregious egregiously egress egret eider eiderdown eigenvalue eight
eighteen eighteenth eighth eightieth eighty either eject ejected ejection ejector eke eked
elaborate elaborated elaborately elaborating elaboration elapse elapsed elastic elasticity elate
elated elation elbow elbowed elbowing elbowroom elder elderberry elderly eldest elect elected
electing election elective elector electoral electorate electric electrical electrician electricity
electrified electrify electrode electron electronic elegance elegant elegantly elegiac elegy
element elemental elementary elephant elevate elevated elevating elevation elevator eleven eleventh
elf elfin elfish elicit elicited eliciting elide eligibility eligible eliminate eliminated
eliminating elimination elision elite elitism elitist elixir elk ell ellipse ellipsis elliptic
elliptical elm elocution elongate elongated elongating elope eloped elopement eloping eloquence
eloquent eloquently else elsewhere elucidate elude eluded eluding elusive email emailed emailing
emanate emanated emanating emanation emancipate emancipated embankment embargo embargoing embark
embarked embarking embarrass embarrassed embassy embattled embed embedded embedding embellish
embellished ember embitter emblazon emblazoned emblem embodied embodiment embody embodying embolden
emboldened emboss embossed embrace embraced embracing embroider embroidered embroidery embroil
embroiled embryo embryonic emcee emceeing emend emerald emerge emerged emergence emergent emerging
emeritus emery emigrant emigrate emigrated emigrating emigration eminence eminent eminently emir
emirate emissary emission emit emitted emitter emitting emo emoji emote emoting emotion emotional
emotionally emotive empathetic empathy emperor emphasis emphatic empire empiric empirical employ
employed employee employer employing employment emporium empower empowered empowering empowerment
empress emptied emptier emptiest emptily emptiness empty emptying emu emulate emulated emulating
emulation emulator emulsify emulsion enable enabled enabler enabling enact enacted enacting
enactment enamel encamp encamped encampment encapsulate encase encased encasing enchant enchanted
enchanting enchantment enchantress enchilada encircle encircled encircling enclave enclose enclosed
enclosing enclosure encode encoded encoder encoding encompass encompassed encore encored encoring
encounter encountered encourage encouraged encouraging encroach encroaching encrust encrusted
encrypt encrypted encryption encumber encumbered encumbrance end endear endeared endearing
endearment ended endemic ending endive endless endlessly endocrine endorse endorsed endorsement
endorsing endow endowed endowing endowment endue endurable endurance endure endured enduring
energetic energy enervate enfeeble enfold enfolded enfolding enforce enforceable enforced
enforcement enforcer enforcing engage engaged engagement engaging engender engendered engendering
engine engineer engineered engineering engrave engraved engraver engraving engross engrossed
engrossing engulf engulfed engulfing enhance enhanced enhancement enhancer enhancing enigma
enigmatic enjoin enjoined enjoining enjoy enjoyable enjoyed enjoying enjoyment enlarge enlarged
enlargement enlarger enlarging enlighten enlightened enlist enlisted enlistee enlisting enlistment
enliven enlivened enmesh enmeshed enmity ennoble ennobled ennobling enormity enormous enormously
enough enraptured enrich enriched enriching enrichment enrolled enrolling ensconce ensconced
ensemble enshrine enshrined enshroud ensign ensnare ensnared ensue ensued ensuing ensure ensured
ensuring entail entailed entailing entangle entangled entente enter entered entering enterprise
entertain entertained entertainer enthralled enthralling enthrone enthroned enthuse enthused
enthusiasm enthusiast entice enticed enticement enticing entire entirely entirety entitle entitled
entitlement entitling entity entomology entourage entrance entranced entrancing entrant entrap
entrapment entrapped entrapping entreat entreated entreaty entrench entrenched entropy entrust
entrusted entrusting entry entryway entwine entwined entwining enumerate enumerated enumeration
enunciate enunciated enunciating enunciation envelop envelope enveloped enveloping enviable
enviably envied envious environment envisage envisaged envisaging envision envisioned envisioning
envoy envy envying enzyme ephemeral epic epicure epidermal epidermis epiglottis epigram epilogue
episode episodic epistle epithet epitome epoch epochal epoxy epsilon equable equably equal equality
equally equanimity equate equated equating equation equator equatorial equestrian equilateral
equilibrium equine equinox equip equipage equipment equipped equipping equitable equity equivalence
equivalent equivocal era eradicate eradicated eradicating eradication erase erased eraser erasing
erasure erg ergo ergonomic ermine erode eroded eroding erosion erosive errand errant erratic
erratically erratum erroneous error ersatz erstwhile erudite erudition erupt erupted erupting
eruption escalate escalated escalating escalation escalator escapade escape escaped escapee
escaping escapism escapist escarole escarpment eschew eschewed eschewing escrow esoteric especial
especially espionage espousal espouse espoused espousing espresso espy esquire essay essayed
essayist essence essential essentially establish established estate esteem esteemed ester estimable
estimate estimated estimating estimation estrange estranged estuary eta etch etched etcher etching
eternal eternally eternity ether ethereal ethic ethical ethically etiquette etymology eucalyptus
eulogy euphemism euphony euphoria euphoric eureka euro eutectic evade evaded evader evading
evaluate evaluated evaluating evaluation evangelical evangelism evangelist evaporate evaporated
evaporating evaporation evasion evasive even evened evenhanded evening evenly evenness event
eventful eventide eventual eventuality eventually ever evergreen everlasting evermore every
everybody everyday everyone everyplace everything everywhere evidence evidenced evident evidently
evince evinced evincing evocation evocative evoke evoked evoking evolution evolve evolved evolving
ewer exact exacted exacting exactly exaggerate exaggerated exalt exaltation exalted exalting exam
examination examine examined examiner examining example exasperate excavate excavated excavating
excavation excavator exceed exceeded exceeding exceedingly excel excelled excellence excellent
excellently excelling except excepted excepting exception exceptional excerpt excess excessive
excessively exchange exchanged exchanging excise excised excising excision excitable excite excited
excitedly excitement exciter exciting exclaim exclaimed exclaiming exclamation exclude excluded
excluding exclusion exclusive exclusively excursion excusable excuse excused excusing exec exegesis
exemplar exemplary exemplified exemplify exempt exempted exemption exercise exercised exercising
exert exerted exerting exertion exhale exhaled exhaling exhaust exhausted exhausting exhaustion
exhaustive exhibit exhibited exhibiting exhibition exhibitor exhilarate exhilarated exhort
exhortation exhorting exigency exigent exiguous exile exiled exiling exist existed existence
existent existential existing exit exited exiting exodus exonerate exonerated exonerating
exoneration exorbitant exotic expand expandable expanded expanding expanse expansion expansive
expatriate expect expectancy expectant expectantly expectation expected expecting expedience
expediency expedient expedite expedited expediter expediting expedition expel expelled expend
expendable expended expending expenditure expense expensive expensively experience experienced
experiment expert expertise expertly expiate expiated expiation explain explained explaining
explanation explanatory expletive explicable explicit explicitly exploit exploiting exploration
exploratory explore explored explorer exploring expo exponent exponential export exported exporter
exporting expose exposed exposing exposition exposure expound expounded expounding express
expressed expressing expression expressive expressly expressway expulsion expunge expunged
exquisite exquisitely extant extend extended extender extending extension extensive extensively
extent extenuating exterior external externally extinct extincted extinction extinguish extol
extolled extolling extra extract extracted extracting extraction extractor extradite extradited
extraditing extradition extraneous extrapolate extravagant extreme extremely extremest extremist
extremity extricate extricating extrovert extroverted extrude extruded exuberance exuberant exude
exuded exuding exult exultant exultation exulted exulting eye eyeball eyeballed eyeballing eyebrow
eyed eyeful eyeglass eyeing eyelash eyeless eyelet eyelid eyeliner eyepiece eyesight eyesore
eyestrain eyetooth eyewitness fable fabled fabric fabricate fabricated fabricating fabrication
fabulous fabulously facade face faced faceless facet faceted facetious facial facially facile
facilitate facilitated facility facing facsimile fact faction factor factored factorial factoring
factory factotum factual factually faculty fad fade faded fading faint fainted fainter faintest
fainting faintly faintness fair fairer fairest fairground fairing fairly fairness fairway fairyland
faith faithful faithfully faithless fakir falcon falconer falconry fall fallacious fallacy fallen
fallible fallibly falling falloff fallow fallowed false falsehood falsely falsetto falsity falter
faltered faltering fame famed familial familiar familiarity familiarly family famous famously fan
fanboy fancied fancier fanciest fanciful fancily fancy fancying fandom fanfare fang fanned fanning
fantastic fantasy fanzine far faraway farce farcical fared farewell farina faring farm farmed
farmer farmhand farmhouse farming farmland farmyard farrow farsighted farther farthest farthing
fascinate fascinated fascinating fascination fashion fashionable fashionably fashioned fast fasted
fasten fastened fastener fastening faster fastest fastidious fasting fastness fate fateful father
fathered fatherhood fathering fatherland fatherly fathom fathomed fathoming fatigue fatuous faucet
fault faulted faulting faultless faulty faun fauna fawn fawned fawning fax faxed faxing fazing
fealty feasibility feasible feasibly feast feasted feasting feat feather feathered feathering
feathery feature featured featuring febrile feckless fecund fecundity fed federal federalism
federalist federally federate federation fedora fee feeble feebly feed feedback feedbag feeder
feeding feel feeler feeling feelingly feign feigned feigning feinted feinting feisty feldspar
felicity feline fell felled feller felling fellow fellowship felt felted felting female feminine
femininity femoral femur fen fence fenced fencer fencing fend fended fender fending fennel feral
ferment fermented fermenting fern ferny ferocious ferociously ferocity ferret ferreting ferric
ferried ferrous ferrule ferry ferryboat fertile fertility fervency fervent fervently fervid
fervidly fest festal festival festive festivity festoon feta fetch fetched fetching feted feting
fetlock fetter fettered fettle feud feudal feudalism feuding few fewer fewest fey fez fiat fib
fibbed fibber fibbing fibroid fibrous fibula fiche fickle fiction fictional fictitious fiddle
fiddled fiddling fiddly fidelity fidget fidgeting fidgety fiduciary fief field fielded fielder
fieldwork fierce fiercely fierceness fiercer fiercest fiery fiesta fife fifteen fifteenth fifth
fiftieth fifty fig fight fighter fighting figment figurative figure figured figurehead figurine
figuring filament filbert filch filched file filed filer filial filibuster filigree filing fill
filled filler fillet filleted filleting filling fillip filly film filmed filming filmmaker
filmstrip filmy filter filtered filtering filtrate filtration fin finagle finagled finagling final
finale finalist finality finally finance financed financial financially financier financing finch
find finder finding fine finely fineness finer finery finesse finessed finessing finest finger
fingernail fingerprint fingertip finicky fining finis finish finished finisher finishing finite
finitely fink finked finking finny fireball firebrand firebreak firebug firecracker firefight
firefighter firefly firehouse fireman fireplace fireplug firepower fireproof fireproofed fireside
firewall firewood firework firm firmament firmed firmer firmest firming firmly firmness firmware
first firstborn firsthand firstly firth fiscal fiscally fish fishbowl fished fisherman fishery
fishhook fishiest fishing fishnet fishtail fishtailing fishy fission fissure fit fitful fitfully
fitly fitment fitness fitted fitter fittest fitting fittingly five fiver fix fixable fixate fixated
fixating fixation fixative fixed fixedly fixer fixing fixity fixture fizz fizzed fizzing fizzle
fizzled fizzy fjord flag flagged flagging flagon flagpole flagrant flagrantly flagship flagstone
flail flailed flailing flak flake flaked flakier flaking flaky flamboyance flamboyant flame flamed
flamenco flaming flamingo flammable flan flank flanked flanker flanking flannel flap flapjack
flapped flapper flapping flare flared flaring flash flashback flashbulb flashed flashgun flashiest
flashily flashing flashlight flashy flask flat flatbed flatboat flatcar flatfish flatfoot flatiron
flatly flatness flatted flatten flattened flattening flatter flattered flatterer flattering
flattery flattest flattop flatware flaunt flaunted flaunting flaw flawless flax flaxen fleck
flecked fled fledged fledgling flee fleece fleeced fleecing fleecy fleeing fleet fleeted fleeting
fleetly flesh fleshed fleshly fleshy flew flex flexed flexibility flexible flexibly flexing
flextime flick flicked flicker flickered flickering flicking flied fliest flight flightless flighty
flimflam flimsier flimsiest flimsily flimsiness flimsy flinch flinched flinching fling flinging
flint flintlock flinty flip flippant flipped flipping flirt flirtation flirtatious flirted flirting
flirty flit flitted flitting float floated floater floating flock flocked flocking flood flooded
floodgate flooding floodlight floodlit floor floorboard floored flooring flop flophouse flopped
floppy flora floral florid floridly florin florist floss flossed flossing flotation flotilla
flotsam flounce flouncing flounder floundered floundering floured flourish flourished flourishing
floury flout flouted flouting flow flowed flower flowerbed flowered flowering flowerpot flowery
flowing flown flub flubbed fluctuate fluctuating fluctuation fluency fluent fluently fluff fluffed
fluffier fluffing fluffy fluid fluidity fluidly fluke fluky flume flummox flummoxed flung flunk
flunking fluoresce fluorescent fluoride fluorine fluorite flurry flush flushed flusher flushing
fluster flustering flute fluted fluting flutter fluttered fluttering fluttery flux fluxed fluxing
fly flyable flyby flying flyleaf flyover flypaper flysheet flyspeck flyswatter flyweight flywheel
foal foaled foaling foam foamed foaming foamy fob fobbed focal focus focused focusing fodder foe
fog fogbound fogged foggiest fogging foggy foghorn foible foil foiled foiling foist foisted
foisting fold foldaway folded folder folding foliage folio folk folklore follicle follow followed
follower following folly foment fomenting fond fondant fonder fondest fondly fondness fondue font
food foodstuff foolery foolhardy foolproof foolscap foot footage football footballer footbridge
footed footer footfall foothill foothold footing footlocker footloose footman footnote footnoted
footpath footprint footrest footsie footsore footstep footstool footwear footwork footy fop foppish
for forage foraged foraging foray forayed forbade forbear forbearance forbearing forbid forbidden
forbidding forbore forborne force forceful forcefully forcible forcibly forcing ford forded fording
forearm forearmed forebear forebode foreboding forecast forecasting forecastle foreclose foreclosed
foreclosing forefather forefinger forefoot forefront forego foregoing foregone foreground forehand
forehead foreign foreigner foreleg forelock foreman foremast foremost forename forenoon forensic
foresail foresaw foresee foreseeable foreseeing foreseen foreshadow foresight forest forestall
forestalled forested forestry foretaste foretell foretelling forethought foretold forever
forevermore forewarn forewarned forewarning forewent forewoman forfeit forfeited forfeiting
forfeiture forgave forge forged forger forgery forget forgetting forging forgivable forgive
forgiven forgiveness forgiving forgone forgot forgotten fork forked forkful forking forklift form
formal formality formally format formation formative formatted formatting formed former formerly
formic formidable formidably forming formless formula formulaic formulate formulated formulating
formulation forsake forsaken forsaking forsook forsooth forswear forswore forsworn fort forte
forthcoming forthright forthwith fortieth fortified fortify fortifying fortitude fortnight
fortnightly fortress fortuitous fortunate fortunately fortune forty forum forward forwarded
forwarder forwarding forwent fossil foster fostered fostering fought found foundation founded
founder foundered foundering founding foundling foundry fount fountain fourfold fourteen fourteenth
fourth fourthly fowl fowled fowling fox foxed foxglove foxhole foxhound foxier foxiest foxing
foxtrot foxy foyer fractal fraction fractional fractious fragile fragility fragment fragmentary
fragmented fragmenting fragrance fragrant frail frailty frame framed framer framework framing franc
franchise franchised franchising franked frankfurter franking frankly frankness frantic frantically
frat fraternal fraternity fraught fray frayed fraying frazzle frazzled freak freaked freaking
freckle freckled free freebie freed freedman freedom freehand freehold freeing freelance freelanced
freelancing freeload freeloader freeloading freely freeman freer freest freestyle freeway freewheel
freewill freeze freezer freezing freight freighted freighter freighting frenetic frequency frequent
frequented frequenter frequenting frequently fresco fresh freshen freshened freshener freshening
fresher freshest freshet freshly freshman freshness freshwater fret fretful fretfully fretted
fretting fretwork friable friary fricassee friction fridge fried friend friending friendlier
friendliest friendly friendship frigate frill frilly fringe fringed fringing frippery frisk frisked
friskily frisking frisky fritter frittered frittering frivolity frivolous frivolously frizz frizzed
frizzing frizzle frizzly frizzy fro frock frog frogman frolic frolicked frolicking from frond front
frontage frontal fronted frontier fronting frost frosted frostily frosting frosty froth frothed
frothier frothing frothy frown frowned frowning frowzy froze frozen fructify fructose frugal
frugality frugally fruit fruited fruitful fruiting fruition fry fryer frying fuchsia fuddle fuddled
fudge fudged fudging fuel fugitive fugue fulcrum fulfilled fulfilling full fullback fulled fullest
fulling fullness fully fulsome fumble fumbled fumbler fumbling fume fumed fumigate fumigated
fumigation fun function functional functioned functioning fund fundamental funded funding fungal
fungous fungus funicular funk funked funkier funky funnel funner funnest funnier funniest funnily
funny fur furbelow furbish furl furled furling furlong furlough furloughed furnace furnish
furnished furnishing furniture furred furrier furring furrow furrowed furry further furthered
furthering furthermore furthest furtive furtively furtiveness furze fuse fused fuselage fusible
fusing fusion fuss fussed fussily fussing fussy fustian fusty futile futon future futurist
futuristic futurity futz futzed futzing fuzz fuzzed fuzzier fuzziest fuzzily fuzziness fuzzing
fuzzy gab gabardine gabbed gabbing gabble gabbling gabby gad gadabout gadding gadfly gadget
gadgetry gaff gaffed gaffer gaggle gaiety gain gained gainer gainful gainfully gaining gainsaid
gainsay gal gala galactic galaxy gale galena gall gallant gallantly gallantry gallbladder galled
galleon gallery galley galling gallium gallivant gallivanted gallon gallop galloped galloping
gallstone galore galosh galvanic gambit gamble gambled gambler gambling gambol game gamed
gamekeeper gamely gameness gamer gamete gamier gamin gamine gaming gamma gamut gamy gander gang
ganged ganging gangling ganglion gangplank gangway gannet gantry gap gape gaped gaping garage
garaged garb garbage garbanzo garbed garbing garble garbled garbling garden gardened gardener
gardenia gardening gargantuan gargle gargled gargling gargoyle garish garishly garland garlic
garlicky garment garner garnered garnet garnish garnished garnishing garret garrison garrisoned
garrulous garter gaseous gasket gaslight gasohol gasoline gastric gate gatecrasher gated gatepost
gateway gather gathered gatherer gathering gating gator gauche gaucho gaudier gaudily gaudy gauge
gauged gauging gaunt gauntlet gauze gauzy gave gavel gavotte gawk gawked gawkily gawking gawky gaze
gazebo gazed gazelle gazer gazette gazing gazpacho gear gearbox geared gearing gearshift gecko gee
geed geeing geek geekier geeky gel gelid gelled gelling gem gemstone gendarme gender gene
genealogist genealogy general generality generally generate generated generating generation
generator generic generically generosity generous generously genesis genetic genetically geneticist
genial genially genie genitive genius genome genre gent genteel gentian gentle gentled gentleman
gentlemanly gentleness gentler gentlest gently gentrify gentry genuflect genuine genuinely
genuineness geocache geode geographer geographic geography geologic geological geologist geology
geometer geometric geometry geothermal geranium gerbil germ germane germanium germinal germinate
germinated germinating germination gerund gestate gestated gestating gestation gesticulate gesture
gestured gesturing get getaway getting getup gewgaw geyser gherkin ghost ghosted ghosting ghostly
ghostwriter giant giantess gibber gibbering gibberish gibbon giblet giddy gift gifted gifting gig
gigabit gigabyte gigahertz gigantic gigged gigging giggle giggled giggling giggly gild gilded
gilding gill gilt gimcrack gimlet gimmick gimmicky gin ginger gingerbread gingerly gingery gingham
ginkgo ginned ginning ginseng giraffe gird girded girder girding girdle girdled girl girlfriend
girlhood girly girt girth gist give giveaway given giver giving gizmo gizzard glacial glacier glad
gladden gladdened gladder glade gladiator gladiola gladiolus gladly gladness glamorous glamour
glamoured glamouring glance glanced glancing gland glandular glare glared glaring glaringly glass
glassed glassful glassware glassy glaze glazed glazier glazing gleam gleamed gleaming glean gleaned
gleaning glee gleeful gleefully glen glib glibly glibness glide glided glider gliding glimmer
glimmering glimpse glimpsed glimpsing glint glinted glinting glisten glistened glistening glitch
glitter glittered glittering glittery glitz glitzy gloaming gloat gloated gloating glob global
globally globe globular globule glop gloppy gloried glorified glorify glorifying glorious
gloriously glory glorying gloss glossary glossed glossier glossing glossy glottis glove gloved
gloving glow glowed glowering glowing glowingly glowworm glucose glue glued gluey gluier gluiest
gluing glut gluten glutted glutton gluttonous gluttony glycerol glycogen glyph gnarl gnarled
gnarlier gnarliest gnarly gnash gnashed gnashing gnat gnaw gnawed gnawing gnome gnomic gnomish goad
goaded goading goal goalie goalkeeper goalpost goat goatee goatherd goatskin gobble gobbled
gobbling goblet goblin godchild goddess godfather godhood godlike godmother godparent godsend
godson gofer goggle goggling going gold goldbrick golden goldenrod goldfish goldsmith golf golfed
golfer golfing golly gondola gondolier gone gong gonged gonging goo goober good goodbye goodish
goodly goodness goodnight goodwill goody gooey goof goofed goofing goofy gooier gooiest goop goose
gooseberry goosed goosing gopher gorge gorged gorgeous gorgeously gorging gorilla gorse gosh
gosling gospel gossamer gossip gossiped gossiping gossipy got gotten goulash gourd gourmand gourmet
govern governed governess governing government governor gown gowned gowning grab grabbed grabber
grabbing grabby grace graced graceful gracefully graceless gracing gracious graciously grackle grad
gradation grade graded grader gradient grading gradual gradually graduate graduated graduating
graduation graffiti graffito graft grafted grafter grafting grail grain grained grainy gram grammar
grammatical gramophone granary grand grandchild granddad granddaddy grandee grander grandest
grandeur grandfather grandiose grandly grandma grandmother grandpa grandparent grandson grandstand
grange granite granny granola grant granted granting granular granulate granulated granule grape
grapefruit grapevine graph graphed graphic graphical graphically graphing graphite grapnel grapple
grappled grappling grasp grasped grasping grass grassed grasshopper grassing grassland grassy
grated grateful gratefully gratified gratify gratifying grating gratis gratitude gratuitous
gratuity gravel gravelly graven gravitate gravitated gravitation gravy graze grazed grazing grease
greased greasier greasiest greasing greasy great greater greatest greatly greatness grebe green
greenback greened greener greenery greenest greenhorn greenhouse greenish greenness greet greeted
greeter greeting gregarious gremlin grew greyhound grid griddle gridiron gridlock griffin grill
grilled grilling grimace grimacing grime grin grind grinder grinding grindstone grinned grinning
grip gripe griped griping grippe gripped gripper gripping grist gristle gristly grit gritted
grittier gritting gritty grizzled grizzly groaning grocer grocery grog groggily groggy grommet
groom groomed grooming groove grooved groovier grooviest grooving groovy grosbeak grotto ground
grounded grounder groundhog grounding groundless groundswell groundwork group grouped grouper
groupie grouping grouse groused grousing grout grouted grouting grove grovel grow grower growing
growl growled growler growling grown grownup growth grubstake grudge grudged grudging gruel gruff
gruffer gruffest gruffly grumble grumbled grumbler grumbling grumpily grumpy grunge grungy grunt
grunted grunting guacamole guano guarantee guaranteed guarantor guard guarded guardedly guarder
guardhouse guardian guarding guardrail guardroom guardsman guava guess guessable guessed guesser
guessing guesstimate guesswork guested guesting guff guffaw guffawing guidance guide guidebook
guided guideline guiding guile guileful guileless guise guitar guitarist gulch gulf gull gulled
gullet gullible gulling gully gulp gulped gulping gum gumbo gumdrop gummed gumming gummy gumption
gunk gunky gunnysack gunwale guppy gurgle gurgled gurgling gurney guru gush gushed gusher gushing
gushy gusset gusseted gust gusted gustily gusting gusto gusty gut gutter guttering guttural gutty
guy guyed guying guzzle guzzled guzzling gym gymnasium gymnast gymnastic gypsum gyrate gyrated
gyrating gyration gyro gyroscope habit habitable habitat habitation habitual habitually habituate
habituated hacienda hack hacked hacker hacking hackle hackney hackneyed hacksaw had haddock hafnium
haft haggard haggle haggled haggling haiku hail hailed hailing hailstone hailstorm hair hairbrush
haircut hairdo hairdresser haired hairier hairiest hairless hairline hairnet hairpiece hairpin
hairstyle hairstylist hairy hake halal halberd halcyon haled half halfback halfpenny halftime
halfway halibut haling hall hallelujah hallmark hallow hallowed hallway halo haloed halogen haloing
halon halt halted halter haltered halting haltingly halved halyard ham hamburger hamlet hammed
hammer hammered hammerhead hammering hamming hammock hammy hamper hampered hamster hamstring
hamstrung hand handbag handball handbill handbook handcar handcart handcraft handed handedness
handful handheld handicraft handier handiest handily handing handiwork handle handlebar handled
handler handling handmade handmaid handmaiden handout handpick handpicked handpicking handrail
handset handshake handsome handsomely handsomer handsomest handspring handstand handwork
handwriting handwritten handy handyman hangar hangdog hangnail hangout hangover hank hanker
hankered hankering haphazard hapless happen happened happening happier happiest happily happiness
happy harangue harangued haranguing hard hardback hardball hardcover harden hardened hardening
harder hardest hardheaded hardhearted hardier hardiest hardily hardliner hardly hardness hardship
hardtack hardtop hardware hardwood hardy harebrained hared hark harked harking harmonic harmonica
harmonious harmony harness harnessed harnessing harp harped harping harpist harpoon harpooned
harpooning harpsichord harpy harrow harrowing harrying harsh harshly harvest harvested harvesting
hash hashed hashing hashtag hasp hassle hassled hassling hassock haste hasted hasten hastened
hastening hastily hasting hasty hat hatch hatchback hatched hatchery hatchet hatching hatchway hath
hatted hatter hatting haughtily haughtiness haughty hauled hauler hauling haunch haunt haunting
hauteur have haven haversack having haw hawed hawing hawk hawked hawking hawkish hawthorn hay hayed
haying hayloft haymow hayseed haystack haywire hazard hazarded haze hazed hazel hazelnut hazily
haziness hazing hazy head headache headband headboard headdress headed header headfirst headgear
headhunter heading headland headlight headline headlined headliner headlining headlock headlong
headmaster headphone headquarter headrest headroom headset headstone headstrong headwaiter headway
headwind headword heady healed healer healing health healthcare healthful healthier healthiest
healthily healthy heap heaped heaping heard hearer hearing hearken hearsay heart heartbeat
heartburn hearten heartened heartening heartfelt hearth heartier heartiest heartily heartland
heartthrob hearty heat heated heatedly heater heath heating heave heaved heaven heavenly heavier
heaviest heavily heaviness heaving heavy heavyset heavyweight heck heckle heckled heckling hectare
hectic hector hedge hedged hedgehog hedger hedgerow hedging hedonism hedonist hedonistic heed
heeded heedful heeding heedless heehaw heel heft hefted heftier heftily hefty hegemony heifer
height heighten heightened heightening heiress heirloom heist heisted heisting held helical
helicopter heliport helium helix hello helm helmet helmeted helmsman helpline helpmate hem
hemisphere hemline hemlock hemmed hemming hemp hempen hen hence henceforth henchman henna hennaed
hep hepatic heptagon her herald heralded heraldic heralding heraldry herb herbage herbal herbalist
herbivore herbivorous herded herding herdsman here hereafter hereby hereditary heredity herein
hereof hereto heretofore hereupon herewith heritage hermetic hermit hermitage hero heroic
heroically heroine heroism heron herring herself hertz hesitancy hesitate heuristic hew hewed
hewing hex hexadecimal hexagon hexagonal hexed hexing heyday hiatus hibachi hibernate hibernated
hibernating hibernation hibiscus hiccup hiccuped hiccuping hick hickory hid hidden hide hideaway
hidebound hided hideout hiding hie hied hierarchy high highball highborn highboy highbrow highchair
higher highest highland highlight highlighted highlighter highly highness hightail hightailed
highway highwayman hike hiked hiker hiking hilarious hilarity hill hillock hillside hilltop hilly
hilt him himself hind hinder hindmost hindsight hinge hinged hinging hint hinted hinterland hinting
hip hipness hipped hipper hippest hipping hippo hippy hired hireling hiring hirsute hiss hissed
hissing histamine histogram historian historic historical history histrionic hit hitch hitched
hitcher hitchhike hitchhiked hitchhiker hitchhiking hitching hither hitherto hitter hitting hive
hived hiving hoagie hoarded hoarding hoarsely hoarseness hoary hoax hob hobbit hobble hobbled
hobbling hobby hobbyhorse hobbyist hobgoblin hobnail hobnob hobnobbing hock hocked hockey hocking
hockshop hod hodgepodge hoedown hog hogan hogged hogging hoggish hogshead hogwash hoist hoisted
hoisting hokey hokier hokiest hokum hold holder holding holdout holdover holdup holey holiday
holidayed holidaying holier holiest holiness holing holism holistic holler hollered hollering
hollow hollowed hollowly holly hollyhock hologram holograph holographic holster holstered
holstering homage homburg home homebody homecoming homed homegrown homeland homely homemade
homemaker homeopathic homeopathy homeowner homepage homered homeroom homespun homestead homesteaded
hometown homeward homework homey homier homiest homily homing hominy homogeneous homonym honcho
hone honed honest honestly honesty honey honeybee honeycomb honeycombed honeydew honeyed honeymoon
honeymooned honeysuckle honing honk honked honker honking honorary hooch hood hooded hoodie hooding
hoodoo hoodooed hoodwink hoodwinked hooey hoof hoofed hoofer hoofing hook hookah hooked hooky hoop
hooped hooping hoopla hoot hooted hooting hop hope hoped hopeful hopefully hopefulness hoping
hopped hopping hopscotch horde horizon horizontal hormonal hormone horn horned hornet hornless
hornpipe horology horoscope horse horseback horsed horsefly horsehair horsehide horseman horseplay
horsepower horseradish horseshoe horsey horsier horsiest horsing hosanna hose hosed hosiery hosing
hospitable hospital hospitality host hosted hostel hostelry hostess hostessed hostessing hosting
hot hotbed hotcake hotel hotelier hothead hotheaded hothouse hotkey hotly hotness hotshot hotter
hottest hotting hound hounded hounding hourglass hourly house houseboat housebound housebreak
housebroke housebroken housecoat housed housefly houseful household housekeeper housemaid housetop
housewife housework housing hove hovel hover hovercraft hovered hovering how howdah howdy however
howl howled howling howsoever hub hubbub hubby hubcap hubris huddle huddled huddling hued huff
huffed huffily huffing huffy hug huge hugely hugeness huger hugest hugged hugging hula hulk hulking
hull hullabaloo hulled hulling hum human humane humanely humanism humanist humanity humankind
humanly humanness humanoid humble humbled humblest humbling humbly humbug humdinger humdrum humid
humidified humidifier humidify humidifying humidity humidor humility hummed humming hummingbird
hummock hummus humongous humorist humorous humorously humpback humpbacked humus hunch hunched
hunching hundred hundredth hungover hungrier hungrily hungry hunk hunker hunkered hunkering hunky
hunt hunted hunting huntress huntsman hurdle hurdled hurdler hurdling hurl hurled hurling hurried
hurriedly hurry hurrying hurtle hurtled hurtling husband husbandry hush hushed hushing husk husked
huskily huskiness husking husky hussar hustle hustled hustling hut hutch hyacinth hybrid hydra
hydrangea hydrant hydrate hydrated hydrating hydration hydraulic hydrogen hydroplane hydroponic
hyena hygiene hygienic hygienist hying hymnal hymned hymning hype hyped hyper hyperactive hyperbole
hyperbolic hyperspace hyphen hyphenate hyphenated hyphenation hyping hypnosis hypnotic hypnotism
hypnotist hypo hypocrisy hypocrite hypotenuse hypothesis iamb iambic ibex ibis ibuprofen ice
iceberg icebound icebox icebreaker icecap iced icicle icily iciness icing icon iconic icy idea
ideal idealism idealist idealistic ideally identical identically identified identifier identify
identifying identity ideogram ideological ideology idiom idiomatic idle idled idleness idler idlest
idling idly idyllic iffy igloo igneous ignite ignited igniting ignition ignoble ignobly ignorance
ignore ignored ignoring iguana ilk illegible illegibly illicit illicitly illogical illuminate
illuminated illumine illusion illusory illustrate illustrated illustrator illustrious image imaged
imagery imaginable imaginary imagination imaginative imagine imagined imaging imagining imbalance
imbalanced imbibe imbibed imbibing imbue imbued imbuing imitate imitated imitating imitation
imitative imitator immaculate immaterial immature immaturity immediacy immediate immediately
immense immensely immensity immerse immersed immersing immersion imminence imminent imminently
immobile immobility immoderate immodest immortal immortality immovable immune immunity immure
immured immutable imp impact impacted impacting impair impaired impairing impala impart imparted
impartial impartially imparting impassable impasse impassioned impassive impatience impatient
impeach impeached impeaching impeccable impeccably impede impediment impel impelled impeller impend
impended impending imperative imperfect imperial imperialism imperialist imperil imperious
impersonal impersonate impertinent impervious impetuous impetuously impetus impiety impinge
impinged impinging impious impish impishly implacable implant implanted implanting implausible
implement implemented implementer implicate implicated implicating implication implicit implicitly
implied implode imploded imploding implore implored imploring implosion imply implying impolite
impolitely import importance important importantly importation imported importer importing
importune impose imposed imposing imposition impossible impossibly impound impounded impounding
impoverish impractical imprecise impregnable impresario impress impressed impressing impression
impressive imprint imprinted imprinting improbable improbably impromptu improper impropriety
improve improved improvement improving improvise improvised improvising imprudent impudence
impudent impugn impugned impugning impulse impulsed impulsive impulsively impunity impure impurely
impurity impute imputed inability inaccuracy inaccurate inactive inactivity inadequacy inadequate
inadvertent inadvisable inalienable inane inanely inanimate inanity inapt inasmuch inattention
inattentive inaudible inaudibly inaugural inaugurate inaugurated inboard inborn inbound inbox
inbuilt incantation incapable incapacity incarnate incarnated incarnation incendiary incense
incentive inception incessant incessantly inch inched inching inchoate incidence incident
incidental incipient incise incised incision incisive incisor incited incitement inciting inclement
inclination incline inclined inclining include included including inclusion inclusive incognito
incoherence incoherent income incoming incomplete incongruity incongruous incorporate incorrect
incorrectly increase increased increasing incredible incredibly incredulity incredulous increment
incremental incriminate incubate incubated incubating incubation incubator incumbent incur
incurable incurably incurred incurring indebted indecision indeed indefinable indefinite indelible
indelibly indelicate indemnified indemnify indemnity indent indentation indented indenting
indenture indentured independent index indexed indexer indexing indicate indicated indicating
indication indicative indicator indict indicted indicting indictment indigenous indigent
indigestion indignity indigo indirect indirection indirectly indiscreet indisposed indistinct
individual indivisible indolence indolent indomitable indoor induce induced inducement inducer
inducing induct inducted inductee inducting induction inductive indulge indulged indulgence
indulgent indulging industrial industrious industry inedible ineffable inelegant ineligible inept
inequality inequity inert inertia inertial inertly inertness inescapable inevitable inevitably
inexact inexorably inexpensive inexpert infallible infancy infant infantile infantry infatuate
infatuated infatuation infeasible infelicity infer inference infernal inferred inferring infield
infielder infighting infiltrate infiltrated infinite infinitely infinitive infinity infirmary infix
inflame inflaming inflammable inflatable inflate inflated inflating inflation inflect inflexible
inflexibly inflict inflow influence influenced influencing influential influx info infomercial
inform informal informality informally informant information informative informed informer
informing infraction infrared infrequent infringe infringed infringing infuse infused infuser
infusing infusion ingenious ingeniously ingenuity ingenuous ingest ingested ingesting ingestion
ingot ingrain ingrained ingraining ingrate ingratiate ingratitude ingredient ingress ingrown
inhabit inhabitant inhabited inhabiting inhalant inhalation inhalator inhale inhaled inhaler
inhaling inhere inherent inherently inherit inheritance inherited inheriting inheritor inhibit
inhibited inhibiting inhibition inhibitor inimical inimitable iniquity initial initially initiate
initiated initiation initiative initiator inject injected injecting injection injector injunction
ink inkblot inked inkiness inking inkling inkwell inky inlaid inland inlay inlet inline inmost inn
innate innately inner innermost inning innkeeper innocence innocent innocently innocuous innovate
innovated innovating innovation innovative innovator innuendo innumerable inoculate inoculated
inoculating inoculation inoffensive inopportune inordinate inorganic inpatient input inputted
inputting inquirer inroad insatiable inscribe inscribed inscribing inscription inscrutable inseam
insect insecure insensate insensitive inseparable insert inserted inserting insertion inset inshore
inside insider insidious insight insightful insignia insincere insincerely insincerity insinuate
insinuated insinuating insinuation insistence insistent insistently insofar insole insolence
insolent insoluble insolvency inspect inspected inspecting inspection inspector inspiration inspire
inspired inspiring instability install installed installing instance instant instantly instead
instep instigate instigated instigating instigation instigator instilled instilling instinct
instinctive institute instituted instituting institution instruct instructed instructing
instruction instructive instructor instrument insular insularity insulate insulated insulating
insulation insulator insulin insurance insure insured insuring intact intaglio intake intangible
integer integral integrate integrated integrating integration integrity intellect intelligent
intend intended intending intense intensely intenser intensified intensifier intensify intensity
intensive intensively intent intention intentional intently interact interacted interacting
interaction interactive intercede interceded interceding intercept intercepted interchange intercom
interdict interface interfaced interfacing interfaith interfere interfered interfering interim
interior interject interlaced interlock interlocked interloper interlude intermarry intermingle
intern internal internally interned internet interning internist internship interoffice interplay
interpose interpret interpreted interpreter interrogate interrupt interrupted intersect intersected
intersperse interstate intertwine intertwined interval intervene intervened intervening interview
interviewed interviewer interweave interwove interwoven intestate intestinal intestine into
intolerable intolerably intolerance intolerant intonation intone intoned intractable intramural
intranet intravenous intrepid intricacy intricate intrigue intrigued intriguing intrinsic introduce
introduced introducing introvert introverted intrude intruded intruder intruding intrusion
intrusive intuit intuited intuition intuitive intuitively inundate inundated inundating inundation
inure inured inuring invalidate invalidated invaluable invariable invariably invariant invasive
invective inveigh inveigle invent invented inventing invention inventive inventor inventoried
inventory inverse inversely inversion invert inverted inverting invest invested investigate
investing investment investor inveterate invigorate invigorated invincible inviolate invisible
invisibly invitation invite invited inviting invocation invoice invoiced invoke invoked invoking
involuntary involve involved involvement involving inward inwardly iodine ion ionic ionosphere iota
ipecac irascible ire iridescence iridescent iridium iris irk irked irking irksome iron ironclad
ironed ironic ironical ironically ironing ironware ironwork irony irradiate irradiated irradiating
irrational irrefutable irregular irrelevance irrelevant irreparably irreverence irreverent
irrevocable irrevocably irrigate irrigated irrigating irrigation irritably island islander islet
ism isobar isolate isolated isolating isolation isometric isotope isotopic issuance issue issued
issuing isthmus italic itch itched itching itchy item iterate iterated iteration iterative iterator
itinerant itinerary itself ivory ivy jab jabbed jabber jabbered jabbering jabbing jabot jack jackal
jackdaw jacked jacket jackhammer jacking jackknife jackknifed jackpot jackrabbit jade jaded jading
jag jagged jaggedly jaguar jalopy jalousie jam jamboree jammed jamming jammy jangle jangled
jangling janitor janitorial jape japed jar jargon jarred jarring jasmine jasper jaunt jaunted
jauntily jaunty javelin jaw jawbone jawboning jawbreaker jawed jawing jay jaywalk jaywalked
jaywalking jazz jazzed jazzing jazzy jeep jejune jelled jellied jelling jelly jellyfish jeremiad
jerkin jersey jest jested jester jesting jet jetsam jetted jetting jettison jettisoned jetty jewel
jib jibe jibed jibing jiffy jiggle jiggled jiggling jigsaw jigsawing jilt jilted jilting jimmied
jimmy jimmying jingle jingled jingling jinx jinxed jinxing jitney jitterbug jittery jive jived
jiving job jobbed jobber jobbing jock jockey jockeyed jockeying jocose jocosely jocosity jocular
jocularity jocund jocundly jog jogged jogger jogging joggle joggled join joined joiner joinery
joining joint jointed jointly joist joke joked joker jokey joking jokingly jollied jollier jolliest
jollity jolly jolt jolted jolting jonquil josh joshed joshing jostle jostled jostling jot jotted
jotting joule jounce journal journalism journalist journey journeyed journeying joust jousted
jouster jousting jovial jovially jowl jowly joy joyed joyful joyfullest joyfully joyfulness joying
joyous joyously joyridden joyride joyrider joyriding joyrode joystick jubilant jubilation jubilee
judge judged judgeship judging judicial judicially judiciary judicious judiciously judo jug jugful
juggernaut juggle juggled juggler juggling jugular juice juiced juicer juicier juiciest juicily
juicing juicy jujitsu jujube jukebox julep julienne jumble jumbled jumbo jump jumped jumper jumping
jumpsuit jumpy junco junction juncture jungle junior juniper junk junked junker junket junking
junkyard juridical jurist juror jury just justest justice justifiable justifiably justified justify
justifying justly justness jut jute jutted jutting juvenile juxtapose juxtaposed kaboom kale
kangaroo kaolin kapok kaput karakul karaoke karate karma katydid kayak kayaked kayaking kazoo keel
keeled keeling keen keened keener keenest keening keenly keenness keep keeper keeping keepsake keg
kelp ken kennel kept keratin kerchief kernel kerosene kestrel ketch ketchup kettle key keyboard
keyed keyhole keying keynote keypunch keystone keystroke keyword khaki kibbutz kibitz kibitzer
kibitzing kibosh kick kicked kicker kicking kickoff kicky kid kidded kidder kiddie kidding kiddo
kidney kielbasa kiln kilo kilobyte kilogram kiloton kilowatt kilt kilted kilter kimono kin kind
kinder kindest kindhearted kindle kindled kindlier kindling kindly kindness kindred kinetic king
kingdom kingfisher kingly kingpin kingship kinship kinsman kiosk kipper kippered kismet kiss
kissable kissed kisser kissing kit kitchen kitchenette kite kited kith kiting kitsch kitschy kitted
kitten kitty kiwi klutz klutzy knack knacker knackered knapsack knavery knavish kneaded kneader
knee kneecap kneeing kneel kneeling knell knelt knickknack knighted knighthood knighting knit
knitted knitter knitting knitwear knob knobbly knobby knock knocked knocking knockout knockwurst
knoll knothole knotted knotting knotty know knowable knowing knowingly knowledge known knuckle
knuckled knuckling koala kohlrabi kowtow kowtowed kowtowing krone kronor krypton kudzu lab label
laboratory laborious laboriously laburnum labyrinth lace laced laciest lacing lack lacked lacking
laconic lacquer lacquered lacrosse lactic lactose lacuna lacy lad ladder laddered laddering laddie
laddish laded laden lading ladle ladled ladling lady ladybird ladybug ladylike ladyship lag lager
laggard lagging lagniappe lagoon laid lain lair laity lake lamasery lamb lambaste lambda lambed
lambent lambing lambkin lambskin laminate laminated laminating lamination lammed lamp lampoon
lampooning lamppost lamprey lampshade lance lanced lancet lancing land landed lander landfall
landfill landing landlady landline landlocked landlord landmark landmass landowner landscape
landscaped landscaper landscaping landslid landward language languid languish languished
languishing languor languorous lank lanky lanolin lantern lanyard lap lapel lapidary lapped lapping
lapse lapsed lapsing laptop lapwing larboard larch lard larded larder larding large largely
largeness larger largest largish largo lariat lark larked larking larkspur larva larval larynx
laser lash lashed lass lassie lassitude lasso lassoed lassoing last lasted lasting lastly latch
latched latching late lately latency lateness latent later lateral laterally latest latex lath
lathe lathed lather lathered lathering lathery lathing latitude latte latter latterly lattice laud
laudable laudably laudanum lauded lauding laugh laughable laughably laughed laughing laughingly
laughter launch launched launcher launching launder laundered launderer laundress laundry laureate
laurel lava lavender lavish lavished lavishing lavishly law lawbreaker lawful lawfully lawgiver
lawless lawlessness lawmaker lawn lawsuit lawyer lax laxity laxly laxness lay layaway layer layered
layering layette laying layman layoff layout layover layperson laywoman laze lazed lazily laziness
lazing lazy leach leached leaching lead leaded leaden leader leadership leading leaf leafed leafing
leafless leaflet leafy league leagued leak leakage leaked leaking leaky lean leaned leaner leanest
leaning leanness leap leaper leapfrog leaping learn learner learning lease leash leashed leasing
least leather leathery leave leaved leaven leavened leaver leaving lecithin lectern lecture
lectured lecturer lecturing ledge ledger lee leeched leeching leeward leeway left leftism leftist
leftmost leftover lefty leg legacy legal legalese legalism legalistic legality legally legate
legatee legation legato legend legendary legged legging leggy legibility legible legibly legion
legislate legislating legislation legislative legislator legislature legit legitimacy legitimate
legman legroom legume legwork leisure leisurely leitmotif lemma lemon lemonade lemony lemur lend
lender lending length lengthen lengthened lengthening lengthwise lengthy leniency lenient leniently
lent lentil leonine leopard leotard leprechaun less lessee lessened lessening lesser lesson lest
let letdown letter letterbox lettered letterhead lettering letting lettuce letup levee level
levelheaded lever leverage leveraged levered levied levitate levitated levitating levitation levity
levying lexical lexicon liability liable liaise liaising liaison lib libation liberal liberalism
liberally liberate liberated liberating liberation liberator libertarian liberty librarian library
libretto licensee lichen licit lick licked lid lidded lidless lie lied liege lieu lieutenant life
lifeblood lifeboat lifeguard lifelike lifeline lifelong lifer lifesaver lifesaving lifespan
lifestyle lifetime lifework lift lifted lifter lifting liftoff ligament ligature light lighted
lighten lightened lightening lighter lightest lightheaded lighthouse lighting lightly lightness
lightning lightweight lignite like liked likelier likeliest likelihood likely likened likeness
likening likest likewise liking lilac lilt lilted lilting lily limb limber limbering limbless limbo
lime limeade limed limelight limerick limestone liming limit limitation limited limiting limitless
limo limousine limp limped limpest limpet limpid limpidly limping limply limpness linage linchpin
linden line lineage lineal lineally linear linearly linebacker lined linefeed lineman linen liner
linesman lineup linger lingered lingering lingo lingual linguist linguistic liniment lining link
linkage linked linking linkup linnet linoleum linseed lint lintel linty lion lioness lip lipid
lipped lippy lipread lipstick liquefied liquefy liqueur liquid liquidate liquidated liquidating
liquidation liquidity lira lisle list listed listen listened listener listening listing listless
listlessly lit litany literacy literal literally literary literate literature lithe lithely lithium
litigant litigate litigated litigating litigation litigator litmus litter litterbug littered
littering little littler littlest liturgical liturgy live lived livelier liveliest livelihood
liveliness livelong lively liven livened livening liver liverish liverwurst livery livest livestock
living lizard llama llano load loadable loaded loader loading loaf loafed loafer loafing loam loamy
loan loaned loaner loaning loanword lob lobbed lobbing lobby lobe lobster local locale locality
locally locate located locating location locator locavore lock lockable locked locker locket
locking lockout locksmith lockstep lockup loco locomotion locomotive locoweed locus locust locution
lodestar lodestone lodge lodged lodger lodging loft lofted loftier loftily loftiness lofting lofty
log logarithm logarithmic logbook loge logged logging logic logical logically logician login
logistic logistical logjam logo logoff logon logotype logout logy loiter loiterer loitering lolcat
loll lolled lolling lollipop lolly lollygag lonely loner lonesome long longboat longed longer
longest longevity longhair longhand longhorn longing longingly longish longitude longtime loofah
look lookalike looked looker looking lookout lookup loom loomed looming loon loop looped loophole
looping loopy loosen loosened loosening lop lope loped loping lopped lopping lopsided loquacious
lord lorded lording lordly lordship lore lorn lorry lose lot lotion lottery lotto lotus loud louder
loudest loudly loudmouth loudmouthed loudness loudspeaker lounge lounged lounger lounging lovable
lovably love lovebird loved lovelier loveliest loveliness lovelorn lovely lover lovey loving
lovingly low lowbrow lowdown lowed lower lowercase lowered lowering lowest lowing lowish lowland
lowliest lowly lowness lox loyal loyalest loyalist loyally loyalty lozenge luau lubber lubricant
lubricate lubricated lubricating lubrication lucid lucidity lucidly luck lucked luckier luckiest
luckily lucking luckless lucky lucrative lucre lug luggage lugged lugger lugging lukewarm lull
lullaby lulled lulling lumbar lumber lumbered lumbering lumberjack lumberyard luminary luminous
lummox lump lumped lumpiest lumping lumpish lumpy lunar lunch lunchbox lunched luncheon lunching
lunchroom lunchtime lung lunge lunged lungful lunging lupine lurch lurched lurching lure lured
luring lurk lurked lurking luscious lush lushness lustrous lute luxuriant luxuriate luxuriating
luxurious luxuriously luxury lyceum lymph lymphatic lynx lyre lyric lyrical lyrically lyricism
lyricist macadam macaroni macaroon macaw macerate macerated machine machined machinery machinist
machismo macho mackerel mackinaw macro macrocosm macron macroscopic madam madcap madden maddened
made madrigal maelstrom maestro magazine magenta magic magical magically magician magistrate magma
magnanimity magnanimous magnesium magnet magnetic magnetism magneto magnificent magnified magnifier
magnify magnifying magnitude magnolia magnum magpie maharani mahatma mahogany maiden maidenhood
maidenly mail mailbox mailed mailing mailman main mainframe mainland mainline mainly mainmast
mainsail mainstay mainstream maintain maintained maintainer maintaining maintenance majestic
majesty major majored majorette majoring majority majorly make maker makeshift makeup making
maladjusted malaise malarkey malcontent maleness malfunction malinger mall mallard malleable mallet
mallow malpractice malt malted malting malware mama mambo mammal mammalian mammon mammoth man
manage manageable managed management manager managerial managing manatee mandarin mandate mandated
mandatory mandible mandolin mandrake mandrill manful manfully manga manganese mange manger mango
mangrove mangy manhandle manhandled manhandling manhole manhood manic manicure manicured manicuring
manicurist manifest manifested manifesting manifestly manifesto manifold manipulate manipulated
mankind manlier manliness manly manna manned mannequin manner mannered mannerism mannerly manning
manorial manpower mansard manse manservant mansion mantelpiece mantilla mantis mantissa mantle
mantled mantra manual manually manufacture manumit manuscript many map maple mapped mapper mapping
mar marabou maraca marathon marble marbled marbling march marched marcher marching mare margarine
margarita margin marginal marginally mariachi marigold marimba marina marinade marinate marinated
marinating marine marionette marital maritime marjoram mark markdown marked markedly marker market
marketable marketed marketer marketing marketplace marking marksman markup marlin marmalade
marmoset marmot maroon marooned marquee marquess marquise marred marriage married marring marrow
marry marrying marsh marshmallow marshy marsupial mart martial martin martinet martini marvel
marzipan mascara mascot masculine masculinity mash mashed masher mashing mashup mask masked masking
mason masonic masonry masque masquerade mass massage massaged massaging masseur masseuse mast
master mastered masterful mastering masterly mastermind masterpiece mastery masthead mastic
masticate masticated mastiff mastodon mastoid mat matador match matchbook matchbox matched matching
matchless matchmaker matchmaking matchstick mate mated mater material materialism materialist
maternal maternity matey mating matriarch matriarchal matriarchy matriculate matrimonial matrimony
matrix matron matted matter mattered mattering matting mattock mattress mature matured maturely
maturing maturity matzo maudlin maunder mauve maven maverick maw mawkish maxed maxilla maxillary
maxim maximal maximum maxing may maybe mayfly mayhem mayo mayonnaise mayor mayoral maypole maze
mazurka mead meadow meal mealtime mealy mean meander meandered meandering meaner meanest meaning
meaningful meaningless meanly meanness meant meantime meanwhile meany measly measurable measure
measured measurement measuring meatball meatless meatloaf meaty mechanic mechanical mechanism medal
medallion meddled meddler meddlesome meddling medial median mediate mediated mediating mediation
mediator medic medical medically medicate medicated medicating medication medicinal medicine
medieval mediocre meditate meditated meditating meditation meditative medium medley medulla meek
meekly meekness meet meeting meg megabyte megahertz megalith megalomania megaphone megaton melange
melanin meld melded melding mellow mellowed mellower mellowing melodic melodious melodrama melody
melon melt meltdown melted melting member membership membrane meme memento memo memoir memorable
memorably memorandum memorial memory menage menagerie mend mendacious mendacity mended mender
mendicant mending menhaden menial menially menorah menswear menthol mention mentioned mentioning
mentor mentored mentoring menu mercantile mercenary merchandise merchant merciful mercifully
merciless mercilessly mercurial mercuric mercury mercy mere merely merest merge merged merger
merging meridian meringue merino merit merited mermaid merman merrier merriest merrily merriment
mesa mesh meshed meshing mesmerism mesquite mess message messaged messaging messed messenger
messing messy met metabolic metabolism metacarpal metal metallic metallurgy metaphor meted meteor
meteoric meteorite meteorology meter metered metering methane methanol method methodical
methodology methought meticulous meting metric metrical metro metronome metropolis mew mewed mewing
mewl mewling mezzanine miasma mica microbe microchip microcode microcosm microfiche microfilm
micron microphone microscope microscopic microsecond microwave microwaved mid midair midday middle
middleman middling middy midge midland midmost midnight midpoint midriff midst midstream midsummer
midterm midtown midway midweek midwife midwifed midwinter midyear miff miffed might mightier
mightiest mightily mighty migrant migrate migrated migrating migration migratory mike miked miking
milch mild milder mildest mildew mildewed mildly mildness mile mileage milepost miler milestone
milieu militancy militarily militarism military militate milk milked milker milking milkmaid
milkman milkshake milksop milkweed milky mill millage milled millennium millet milligram milliner
millinery milling million millionaire millionth millisecond millrace millstone mime mimed
mimeograph mimetic mimic mimicked mimicking mimicry miming mimosa minaret minatory mince minced
mincemeat mincing mind minded mindedness minder mindful minding mine mineral mingle mingled
mingling miniature minibike minibus minicam minim minimal minimalism minimalist minimally minimum
mining minion miniskirt minister ministerial ministering ministry minivan mink minnow minor minored
minoring minority minster mint minted minting minty minuend minuet minus minuscule minute minuted
minutely minutia miracle miraculous mirage mire mired miring mirror mirrored mirroring mirth
mirthful misapply miscall miscellany mischance mischief mischievous misconstrue miscount miscounted
miscue misdeal misdealt misdeed misdid misdirect misdirected misdo misdone miser miserly misfit
misguide misguided mishandled mishmash misinform misjudge misjudged misjudging mislaid mislay
misled mismanage mismanaged mismatch mismatched misnomer misplace misplaced misplay misprint
misprinted misquote misquoted misquoting misread misreading misrule miss misshapen mission
missionary misspell misspelled misspend misspent misstate misstep mist mistake mistaken mistakenly
mistaking misted mister mistily mistime misting mistletoe mistook mistrial mistrust mistrusted
mistrusting misty mistype misuse misused mitigate mitigated mitigating mitigation mitosis mitt
mitten mix mixed mixer mixing mixture mizzen mizzenmast mnemonic moan moaned moat mob mobbed
mobbing mobile mobility moccasin mocha mock mocked mockery mocking mockingbird mod modal mode model
modem moderate moderated moderately moderating moderation moderator modern modernism modernity
modest modestly modesty modicum modified modifier modify modifying modish modishly modular modulate
modulated modulating modulation modulator module modulus mogul mohair moiety moire moist moisten
moistened moistening moistly moisture molar mole molecular molecule molehill moleskin moll
mollified mollify molten moment momentarily momentary momentous momentum monarch monarchy monastery
monastic monaural monetarism monetary money moneybag moneyed moneymaker monger mongoose moniker
monitor monitored monitoring monk mono monochrome monocle monogamous monogamy monogram monogrammed
monograph monolith monolithic monologue monopoly monorail monotone monotonous monotony monoxide
monsieur monsoon monster monstrosity monstrous montage month monthly monument monumental moo mooch
mooched moocher mooching mood moodily moodiness moody mooed mooing moon moonbeam mooned mooning
moonless moonlight moonlighted moonlit moonscape moonshine moonshot moor moored mooring moorland
moose moot mooted mooting mop mope moped mopey moping mopped moppet mopping moraine moral morale
moralist moralistic morality morally morass moratorium moray mordant more moreish moreover morn
morning morocco morose morosely morpheme morphology morrow morsel mortal mortally mortgage
mortgaged mortgagee mortgaging mortise mosaic mosey moseying mosquito moss mossy most mostly motel
moth mothball mothballed mothballing mother motherboard mothered motherhood mothering motherland
motherly motif motile motility motion motioned motioning motionless motivate motivated motivating
motivation motivator motive motley motocross motor motorbike motorboat motorcade motorcar
motorcycle motored motoring motorist motorman motormouth motorway mottle motto mound mounded mount
mountain mountaineer mountainous mountaintop mountebank mounted mounter mounting mouse moused
mouser mousetrap mousing moussed moussing mousy mouthpiece mouthwash movable move moved movement
mover movie moving movingly mow mower mowing mozzarella much mucilage muck mucked mucking muckrake
muckraker mucky mud muddle muddled muddling muddy mudguard muesli muezzin muffin muffle muffled
muffler mufti mug mugginess muggle muggy mukluk mulberry mulch mulched mulching mule muleteer
mulish mulishly mull mulled mullet mulling mullion multi multimedia multiple multiplex multiplied
multiply multiplying multitude mum mumble mumbled mumbling mummer mummery mummy munch munched
munching mundane municipal mural muralist murk murky murmur murmured murmuring muscat muscatel
muscle muscled muscling muscular muse mused museum mush mushed musher mushier mushing mushroom
mushroomed mushrooming mushy music musical musicale musically musician musing musk muskrat musky
muslin muss mussed mussing mussy must mustang mustard muster mustering musty mutability mutate
mutated mutating mutinous mutt mutter muttered muttering mutton mutual mutuality mutually muumuu
muzzle muzzled muzzling myopia myopic myriad myrrh myrtle myself mysterious mystery mystic mystical
mysticism mystified mystify mystifying mystique myth mythic mythical mythology nab nabbed nabbing
nabob nacho nacre nadir nag nagged nagging naiad nail nailbrush nailed nailing naive naivety name
named nameless namely namesake naming nanny nanosecond nap nape naphtha napkin napped napper
napping nark narky narrate narrated narrating narration narrative narrator narrow narrowed narrower
narrowest narrowing narrowly narrowness narwhal nary nasal nasally nascent natal nation national
nationalism nationalist nationality nationally nationwide nattily natty natural naturalist
naturally naturalness nature naughtier naughtiest naughtily naughtiness naughty nautical nautilus
naval nave navigable navigate navigated navigating navigation navigator navy nay naysayer near
nearby neared nearer nearest nearing nearly nearness nearsighted neat neater neatest neath neatly
neatness nebula nebular nebulous necessarily necessary necessitate necessity neck necked
neckerchief necking necklace neckline necktie nectar nectarine need needed needful needing needle
needled needlepoint needless needlessly needlework needling needy nefarious negate negated negating
negation negligence negligent negligently negligible negotiable negotiate negotiated negotiating
negotiation negotiator neighed neighing neither nematode nemesis neocon neodymium neon neonatal
neonate neophyte neoprene nephew nepotism nerd nerdy nerve nerved nerving nervous nervy nest nested
nesting nestle nestled net netbook nether netted netting nettle nettled network networked
networking neural neurologist neurology neuron neuronal neutral neutrality neutrino neutron never
nevermore new newbie newborn newcomer newel newer newest newfangled newly newlywed newness newsboy
newscast newsflash newsletter newsman newspaper newsprint newsreel newsstand newsworthy newt newton
next nexus niacin nib nibble nibbled nibbling nice nicely niceness nicer nicest nicety niche nick
nicked nickel nicker nicking nickname nicknamed nicknaming nicotine niece nifty nigh night nightcap
nightclub nightfall nightgown nightie nightingale nightlife nightly nightshirt nighttime nihilism
nihilist nihilistic nil nimble nimbly nimbus nine ninepin nineteen nineteenth ninetieth ninety
ninja ninth nirvana nitpick nitrate nitrating nitrogen nix nixed nixing nobility noble nobleman
nobleness nobler noblest noblewoman nobly nobody nocturnal nocturne nod nodal nodded nodding noddy
node nodular nodule noel noggin noise noised noiseless noiselessly noisier noisiest noisily
noisiness noising noisome noisy nomad nomadic nominal nominally nominate nominated nominating
nomination nominative nominee non nonchalance nonchalant noncom nondairy nondescript none nonempty
nonentity nonesuch nonetheless nonevent nonexistent nonfat nonfatal nonfiction nonpareil
nonpartisan nonpayment nonplus nonplussed nonprofit nonresident nonrigid nonsense nonsensical
nonskid nonsmoker nonsmoking nonstandard nonstick nonstop nontoxic nontrivial nonunion nonuser
nonverbal nonviolence nonviolent nonzero noodle noodled noodling noon noonday noontime nope nor
norm normal normalcy normality normally normative north northbound northeast northerly northern
northward northwest nose nosed nosedive nosegay nosh noshing nosier nosiest nosiness nosing
nostalgia nostalgic nostril nostrum nosy not notable notably notary notation notch notched note
notebook noted notepad notepaper noteworthy nothing nothingness notice noticeable noticeably
noticeboard noticed noticing notified notify notifying noting notion notional notoriety notorious
nougat noun nourish nourished nourishing nourishment nous nova novel novelette novelist novella
novelty novice novitiate now noway nowhere nowise noxious nozzle nuance nuanced nub nubby nuclear
nucleic nucleus nudge nudged nudging nugget nuisance null nullified nullify nullity numb numbed
number numbered numbering numbest numbing numbly numbness numeracy numeral numerate numerator
numeric numerical numerically numerous nuncio nunnery nuptial nurse nursed nursemaid nursery
nursing nurture nurtured nurturing nut nutcracker nuthatch nutmeat nutmeg nutria nutrient nutriment
nutrition nutritional nutritious nutshell nuzzle nuzzled nuzzling nylon oak oaken oakum oar oared
oaring oarlock oarsman oasis oat oaten oath oatmeal obduracy obdurate obedience obedient obediently
obeisance obeisant obelisk obey obeyed obeying obfuscate obfuscation object objected objecting
objection objective objectively objectivity objector oblate oblation obligate obligated obligating
obligation obligatory oblige obliged obliging obligingly oblique obliquely oblivion oblivious
oblong obloquy oboe oboist obscure obscured obscuring obscurity obsequious obsequy observable
observance observant observation observatory observe observed observer observing obsess obsessed
obsessing obsession obsessive obsessively obsidian obsolescent obsolete obstacle obstetric
obstinacy obstruct obstructed obtain obtainable obtained obtaining obtrude obtrusive obtuse
obtusely obverse obviate obvious obviously ocarina occasion occasional occasioned occidental
occlude occluded occlusion occupancy occupant occupation occupied occupy occupying occur occurred
occurrence occurring ocean oceanic ocelot octagon octagonal octal octane octave octet octopus
ocular oculist odd oddball oddest oddly odium odometer odorous odyssey off offbeat offed offend
offended offer offered offering offhand office officer official officially officiate officiated
officiating officious offing offish offload offset offshoot offshore offside offspring offstage oft
often oftener oftenest ogre ohm oho oil oilcloth oiled oilfield oiliness oiling oilskin oily oink
ointment okra old olden older oldest oldie oldish oldness oleander oleo olfactory oligarch
oligarchy olive ombudsman omega omen ominous ominously omission omit omitted omitting omnibus
omnipotence omnipotent omnipresent omniscience omniscient omnivore once oncoming one oneness
onerous oneself onetime ongoing onion online onlooker only onrush onrushing onset onshore onto onus
onward onyx ooze oozed oozing opacity opal opaque opaqued opaquely open opened opener openest
opening openly openness openwork opera operable operand operate operated operatic operating
operation operational operative operator operetta opine opining opinion opinionated opossum
opponent opportune opportunist opportunity oppose opposed opposing opposite opposition opt opted
optic optical optician optimal optimism optimist optimistic optimum opting option optional
optionally optioned optioning optometrist optometry opulence opulent opus oracle oracular orange
orangutan orate oration orator oratorio oratory orb orbit orbital orbited orbiter orbiting orc
orchard orchestra orchestral orchestrate orchid ordain ordained ordeal order ordered ordering
orderly ordinal ordinance ordinarily ordinary ordination oregano organ organic organically organism
organist orient orientate orientated orientation oriented orienting origami origin original
originality originally originate originated originating originator oriole ormolu ornament
ornamental ornate ornately ornerier orneriest ornery ornithology orotund orthodox orthodoxy
orthogonal orthography oscillate oscillated oscillating oscillation oscillator osier osmosis
osmotic osprey ossified ossify ostensible ostensibly ostentation osteopath ostracism ostrich other
otherwise otiose otter ottoman ought ounce our oust ousted ouster ousting out outback outbid
outbound outburst outclass outclassed outcome outcrop outdated outdid outdistance outdo outdoing
outdone outdoor outed outer outermost outfield outfielder outfit outfitted outfitter outfitting
outflank outflanked outfox outfoxed outgo outgoing outgrew outgrow outgrowing outgrown outgrowth
outing outlaid outlandish outlast outlasted outlaw outlawed outlawing outlay outlet outline
outlined outlining outlive outlived outliving outlook outlying outmoded outnumber outpatient
outperform outplay outplayed outpost outpouring output outran outrank outranked outreach outrider
outright outrun outrunning outsell outset outshine outshining outshone outside outsider outsize
outskirt outsmart outsmarted outsmarting outsold outsource outsourced outsourcing outspoken
outstanding outstation outstay outstayed outstretch outstrip outstripped outtake outvote outvoted
outward outwardly outwear outweigh outweighed outweighing outwit outwitted outwitting outwore
outworn oval ovation oven over overact overacting overactive overage overall overate overawe
overbear overbearing overbite overblown overboard overbook overbooked overbore overborne overburden
overcame overcast overcharge overcharged overcoat overcome overcoming overcook overcooked overcrowd
overcrowded overdid overdoing overdone overdraft overdraw overdrawn overdressed overdrew overdrive
overdue overeager overeat overeaten overeating overextend overflow overflowed overflowing overfull
overgrew overgrow overgrown overhand overhang overhanging overhaul overhauled overhauling overhead
overhear overheard overhearing overheat overheated overheating overhung overjoy overjoyed overlaid
overlain overland overlap overlapped overlapping overlay overlaying overlie overload overloaded
overloading overlong overlook overlooked overlooking overlord overly overlying overmuch overnight
overpaid overpass overpay overplay overplayed overpower overpowered overprice overpriced
overpricing overprint overrate overrated overreach overridden override overriding overripe overrode
overrule overruling overrun overrunning oversaw oversee overseeing overseen overseer overshadow
overshoe overshoot overshot oversight oversleep overslept overspend overstate overstated
overstating overstay overstayed overstep overstepped overstock overt overtake overtaken overtaking
overtax overtaxed overthink overthrew overthrow overthrown overtime overtly overtone overtook
overture overturn overturned overturning overuse overused overusing overview overwhelm overwhelmed
overwork overworked overworking overwrite overwriting overwritten overzealous ovoid ovule owe owed
owing owl owlet owlish own owned owner ownership owning oxbow oxford oxidation oxide oxygen
oxygenate oxygenated oxymoron oyster ozone pace pacemaker pacesetter pacey pacific pacified
pacifier pacifism pacifist pacify pacifying pacing pack package packaged packaging packed packet
packing pad padded padding paddle paddled paddler paddling paddock padlock padlocked padre paean
page pageant pageantry paged pager paginate pagination paging pagoda paid pailful painstaking paint
paintbrush painted painter painting pair paired pairing pairwise paisley pal palace palatable
palatal palate palatial palaver palazzo pale paled paleface palely paleness paler palest palimony
palindrome paling palisade palish pall palled palliate pallid palling pallor pally palm palmed
palmetto palming palmist palmistry palmy palomino palpable palpably palpate palpated palpating
palpation palpitate paltry pamper pampered pampering pamphlet pan panacea panache pancake pancaked
pancreatic panda pandemonium pander pandered pandering pane panel pang panhandle panhandler
panhandling panned pannier panning panoply panorama panoramic pant panted pantheism pantheon
panther panting pantomime pantry pantsuit pap papa papacy papal papaya paper paperback paperboy
papered papergirl papering paperweight paperwork papery papilla papist pappy paprika papyrus par
parable parabola parabolic parachute parachuted parachuting parade paraded paradigm parading
paradise paradox paradoxical paraffin paragon paragraph parakeet paralegal parallax parallel
paralleled paramecium paramedic parameter paramount paranormal parapet paraphrase paraphrased
parasol paratrooper parboil parboiled parcel parch parched parchment pardon pardonable pardoned
pardoning parent parentage parental parented parenthesis parenthood parenting parfait parish
parishioner parity park parka parked parking parkour parkway parky parlance parlay parlayed parley
parleyed parleying parliament parochial parody paroxysm parquet parred parried parring parrot
parroting parry parrying parse parsec parsed parser parsing parsley parsnip parson parsonage part
partake partaken partaker partaking parted parterre partial partiality partially participant
participate participle particle particular partied parting partisan partition partitioned partly
partner partnered partnering partnership partook partridge partway party partying parvenu paschal
pasha pass passable passably passage passageway passbook passel passenger passer passerby passing
passion passionate passive passively passivity passkey passport password past pasta paste pasted
pastel pastern pastiche pastime pasting pastor pastoral pastrami pastry pasture pasty pat patch
patched patching patchwork patchy pate patella patent patented patenting patently paternal
paternalism paternity path pathologist pathology pathway patience patient patiently patina patio
patois patriarch patriarchal patriarchy patrician patrimony patriot patriotic patriotism patrol
patrolled patrolling patrolman patron patronage patted patter pattering pattern patterned
patterning patting patty paucity pause paused pausing pave paved pavement pavilion paving paw pawed
pawing pawl pawn pawnbroker pawned pawning pawnshop pawpaw pay payable paycheck payday payed payee
payer paying payload paymaster payment payoff payroll paywall pea peaceable peaceably peaceful
peacefully peacemaker peacetime peach peachy peafowl peahen peak peaked peaky pealed pealing peanut
pearl pearled pearly peat peaty pebble pebbled pebbly pecan peccary pectin pectoral peculiar
peculiarity peculiarly pedagogue pedagogy pedal pedant pedantic pedantry peddled peddling pedestal
pedestrian pedicure pedigree pedigreed pediment peekaboo peeking peel peeled peeler peeling peep
peeped peephole peer peerage peered peering peerless peeve peeved peeving peevish peewee peg pegged
pejorative pekoe pelagic pelican pellet pellucid pelt pelted pelting pelvic pelvis pen penance
penchant pencil pendant pended pendent pending pendulous pendulum penguin penicillin peninsula
penitence penitent penknife penlight penmanship pennant penned penniless penning pennon penny
penology pent pentagon pentagonal pentameter penthouse penultimate penury peopled pep pepped pepper
peppercorn peppered peppering peppermint pepperoni peppery peppier pepping peppy pepsin peptic per
percale perceive perceived perceiving percent percentage percentile perceptible perception
perceptive perch perchance perched perching percolate percolated percolating percolation percolator
percussion peremptory perennial perfect perfected perfectest perfecting perfection perfectly
perfidious perfidy perforate perforated perforation perforce perform performance performed
performer performing perfume perfumed perfumer perfumery perfunctory perigee perimeter period
periodic periodical peripheral periphery periscope peritoneum periwig periwinkle perk perked
perkier perkily perkiness perking perky perm permanence permanent permanently permeable permeate
permeated permeating permed perming permissible permission permissive permit permitted permitting
permutation permute pernicious peroxide peroxided perpetrate perpetual perpetually perpetuate
perpetuated perpetuity perplex perplexing perplexity perquisite persevere persevered persevering
persimmon persist persisted persistence persistent persisting person persona personable personage
personal personality personally personified personify personnel perspective perspire perspired
perspiring persuade persuaded persuading persuasion persuasive pert pertain pertained pertaining
pertinent pertly pertness perturb perturbing perusal peruse perused perusing pervade pervaded
pervasive peseta pesky peso pessimist pest pester pestered pestering pestle pet petal petard
petered petiole petite petition petitioned petitioner petitioning petrel petrify petrol petroleum
petticoat pettier pettiest pettifog pettily pettiness petty petulance petulant petunia pew pewee
pewter phalanx phantasm phantom pharmacist pharmacy pharynx phase phased phasing pheasant
phenomenal phenomenon pheromone phial philistine philosopher philosophy phlegmatic phloem phlox
phoebe phoenix phone phoned phoneme phonemic phonetic phonic phoning phonograph phooey phosphate
phosphor phosphorus photo photocopied photocopier photocopy photoed photogenic photograph
photography photon phrasal phrase phrased phraseology phrasing phrenology phylum physic physical
physically physician physicist physiology physique pianist piano pianoforte piazza pica picante
picayune piccolo pick picked picker pickerel picket picketed picketing pickier pickiest picking
pickle pickled pickling pickup picky picnic picnicked picnicking pictorial picture pictured
picturesque picturing pie piebald piece pieced piecemeal piecework piecing pied pierce pierced
piercing piety piffle piffling pig pigeon pigeonhole pigeonholed pigged pigging piggyback
piggybacked piglet pigment pigpen pigskin pigsty pigtail pike piked piking pilaf pilaster pilchard
pile piled pileup pilfer pilfered pilferer pilfering pilgrim pilgrimage piling pill pillar pillbox
pilled pilling pillion pillow pillowcase pilot piloted piloting pimento pin pinafore pinball pincer
pinch pinched pinching pincushion pine pineapple pined piney ping pinged pinging pinhole pining
pinion pink pinked pinker pinkest pinkie pinking pinkish pinnacle pinnate pinned pinning pinny
pinochle pinpoint pinpointed pinpointing pinprick pinstripe pint pinto pinwheel pioneer pioneered
pioneering pious piously pip pipe piped pipeline piping pipit pippin pipping pipsqueak piquancy
piquant piracy piranha pirate pirated piratical pirating pirouette pirouetted pirouetting pistachio
pistil piston pit pitch pitched pitcher pitchfork pitching pitchman pitfall pith pithily pithy
pitied piton pittance pitted pitting pituitary pity pivot pivotal pivoted pivoting pixel pizza
pizzazz pizzeria pizzicato placard placate placated placating place placebo placed placement placer
placid placidly placing placket plagiarism plagiarist plaice plaid plainer plainest plainly
plainness plaint plaintiff plaintive plan plane planed planet planetarium planetary plangent
planing plank planked plankton planned planner planning plant plantain plantation planted planter
planting plaque plasma plaster plastered plasterer plastering plastic plastique plate plateau
plateaued plated plateful platelet platen platform plating platinum platitude platonic platoon
platter platypus plaudit plausible plausibly play playable playact playacting playback playbill
played player playful playfully playfulness playgoer playground playhouse playing playlist playmate
playoff playpen playroom plaything playwright plaza plea plead pleaded pleader pleading pleasant
pleasanter pleasantest pleasantly pleasantry please pleased pleasing pleasurable pleasure pleasured
pleasuring pleat pleated plebeian plectrum pledge pledged pledging plenary plenitude plentiful
plentifully plenty plethora plexus pliable pliancy pliant plied plight plighted plighting plinth
plod plodded plodder plop plopped plopping plot plotted plotting plover ploy pluck plucked plucking
plucky plug plugged plugging plugin plum plumage plumbed plumber plumbing plume plumed pluming
plummet plummeted plummeting plummy plump plumped plumper plunge plunged plunger plunging plunk
plunked plunking plural plurality plus plush plushy plutocracy plutonium ply plying plywood
pneumatic poach poached poacher poaching pocket pocketbook pocketed pocketful pocketing pocketknife
pod podcast podded podding podiatrist podiatry podium poem poesy poet poetess poetic poetical
poetically poetry poi poignancy poignant poignantly poinsettia point pointed pointedly pointer
pointier pointing pointless pointy poise poised poising poke poked poky pol polar polarity polecat
poled polemic polemical polestar policeman policewoman policy polish polished polisher polishing
polite politely politeness politest politic political politically politician politico polity polka
polkaed poll polled pollen pollinate pollinated pollinating pollination polling pollster polo
polonium poltergeist poltroon poly polyester polyglot polygon polygonal polygraph polymath polymer
polynomial polytechnic polythene pomade pomegranate pommel pomp pompom pomposity pompous poncho
pond ponder pondered pondering ponderous pone poniard ponied pontiff pontifical pontoon pony
ponytail pooch poodle pooh pool pooled pooling poorhouse pop popcorn popgun popinjay poplar poplin
popover popped popper popping poppy populace popular popularity popularly populate populated
populating population populism populist porcelain porch porcine porcupine pork porky porosity
porous porphyry porpoise porridge port portability portable portage portal ported portend portent
porterhouse portfolio porthole portico porting portion portioned portly portrait portray portrayal
portrayed portraying pose posed poser posh posher posing posit posited position positional
positioned positioning positive positively positivism positron posse possess possessed possessing
possession possessor possibility possible possibly possum post postage postal postbox postcard
postcode postdate postdated postdoc posted poster posterior posterity posthaste posting postlude
postman postmark postmarked postmaster postmodern postnatal postpaid postpartum postpone postponed
postponing postscript postulate postulated postulating postural posture postured posturing postwar
posy pot potable potash potassium potato potbellied potbelly potency potent potentate potential
potentially potful pothole pothook potion potluck potpie potpourri potsherd potshot pottage potted
pottery potting potty pouch pouched poultice poultry pounce pounced pouncing pound pounded pounding
pour poured pouring pout pouted pouter pouting powder powdered powdering powdery power powerboat
powered powerful powerfully powerhouse powering pragmatic pragmatism pragmatist prairie praise
praised praising praline pram prance pranced prancing prank prankster prate pratfall prating
prattle prattler prattling prawn prawned pray prayed prayer praying preach preached preacher
preaching preachy preamble precarious precaution precede preceded precedence precedent preceding
precept preceptor precinct precious precipice precipitate precipitous precise precisely precision
preclude precluded precluding precocious precocity preconceive precursor predate predated predating
predecessor predefined predestine predestined predicament predicate predicated predict predictable
predictably predicted predicting prediction predictive predictor predispose predisposed predominant
predominate preeminence preeminent preempt preempted preempting preemptive preen preened preening
preexist preexisting prefab preface prefaced prefect prefecture prefer preferable preferably
preference preferred preferring prefix prefixed prefixing preheat preheated prehistoric prehistory
prejudge prejudged prejudging prelate preliminary prelude premature prematurely premier premiered
premiering premise premised premium premonition prenatal prenup preoccupied preoccupy prep prepaid
preparation preparatory prepare prepared preparing prepay preposition prepped prepping preppy
prequel prerogative presage preschool preschooler prescient prescribe prescribed prescribing
presence present presentable presented presenter presenting presently preserve preserved preserver
preserving preset preside presided presidency president presiding press pressed presser pressing
pressman pressure pressuring prestige prestigious presto presumably presume presumed presuming
presumption presuppose presupposed preteen pretend pretended pretender pretending pretension
pretentious pretext prettied prettier prettiest prettify prettily pretty prettying pretzel prevail
prevailed prevailing prevalence prevalent prevent preventable prevented preventing prevention
preventive preview previewed previewing previous previously prewar price priced priceless pricey
pricier priciest pricing prickle pride prided prideful priding priest priestess priesthood priestly
prig priggish prim primacy primal primarily primary primate prime primed primer primeval priming
primly primness primordial primp primped primping primrose prince princely princess principally
principle principled print printable printed printer printing printout prior prioress priority
priory prism prismatic prissy pristine prithee privacy private privateer privately privation privet
privilege privileged privily privy prize pro proactive probability probable probably probate
probated probe probed probing probity problem problematic proboscis procedural procedure proceed
proceeded proceeding process processed processing procession processor proclaim proclaimed
proclaiming proclivity proctor procure procured procurement procurer procuring prod prodded
prodding prodigal prodigious prodigy produce produced producer producing product production
productive prof profess professed professing profession professor proffer proffered proficiency
proficient profile profiled profiling profit profitable profitably profited profiting proforma
profound profoundest profoundly profundity profuse profusely profusion progenitor progeny prognosis
progress progressed progressing progression progressive prohibit prohibited prohibiting prohibition
prohibitive project projected projectile projecting projection projector proletarian proletariat
proliferate prolific prolix prologue prolong prolonged prolonging prom promenade promenading
prominence prominent prominently promise promised promising promissory promo promontory promote
promoted promoter promoting promotion promotional prompt prompted prompter prompting promptly
promptness promulgate promulgated prone prong pronged pronoun pronounce pronounced pronouncing
pronto proof proofed proofing proofread prop propaganda propagate propagated propagating
propagation propane propel propellant propelled propeller propelling propensity proper properer
properly property prophecy prophesied prophesy prophesying prophetic propitious proponent
proportion proposal propose proposed proposer proposing proposition propound propped propping
proprietary proprietor propriety propulsion prorate prorated prosaic proscribe proscribed prose
prosecute prosecuted prosecuting prosecutor prosody prospect prospected prospecting prospective
prospector prospectus prosper prospered prospering prosperity prosperous prostrate prostrated
prostrating protagonist protean protect protected protecting protection protective protector
protein protest protocol proton protoplasm prototype protract protracted protractor protrude
protruding protrusion proud prouder proudest proudly provable provably prove proved proven
provenance proverb proverbial provide provided providence provident provider providing province
provincial proving provision provisional provisioned proviso provocation provocative provoke
provoked provoking provost prow prowess prowl prowled prowler prowling proximity proxy prude
prudence prudent prudently prudery prudish prune pruned pruning pry prying psalm psalmist pseudo
pseudonym pshaw psych psyche psyched psychedelic psychic psyching psychology pterodactyl pub public
publican publication publicist publicity publicly publish published publisher publishing puck
pucker puckered puckering puckish pudding puddle puddled pueblo puerile puff puffball puffed puffer
puffin puffiness puffing puffy pug pugilism pugilist pugnacious pull pullback pulled puller pullet
pulley pulling pullout pullover pulmonary pulp pulped pulping pulpit pulpy pulsar pulsate pulsated
pulsating pulsation pulse pulsed pulsing puma pump pumped pumper pumping pumpkin pun punch punched
puncher punchier punching punchline punchy punctual punctuality punctuate punctuated punctuating
punctuation puncture punctured puncturing pundit pungency pungent punier puniest punk punned
punning punster punt punted punter punting puny pup pupa pupal pupil pupped puppet puppeteer
puppetry pupping puppy purblind purchase purchased purchaser purchasing pure purebred puree pureed
purely pureness purer purest purgative purge purged purging purified purifier purify purifying
purism purist puritan puritanical purity purl purled purloin purloined purple purplish purport
purported purporting purpose purposed purposeful purposely purred purring purse pursed purser
pursing pursuant pursue pursued pursuer pursuing pursuit purvey purveyor purview push pushcart
pushed pusher pushier pushiest pushily pushing pushover pushy put putative putsch putt putted
putter puttered putterer puttering puttied putting putty puzzle puzzled puzzlement puzzler puzzling
pylon pyramid pyramidal pyrite python pyx qua quack quacked quackery quacking quad quadrangle
quadrant quadratic quadrille quadruped quadruple quadrupled quadruplet quadrupling quaff quaffing
quagmire quahog quail quailed quaint quainter quaintest quaintly quake quaked quaking qualified
qualifier qualify qualifying qualitative quality qualm quandary quantified quantify quantifying
quantity quantum quark quarrel quarrelsome quarry quart quarter quarterback quartered quartering
quarterly quartet quarto quartz quasar quash quashed quasi quatrain quaver quavery queasily
queasiness queasy queen queened queenly quell quelled quelling quench quenched quenching queried
query querying quesadilla quest quested questing question questioned questioning queue queued
queuing quibble quibbled quibbling quiche quick quicken quickened quickening quicker quickest
quicklime quickly quickness quid quiet quieted quieter quietest quieting quietly quietness quietude
quietus quill quilt quilted quilter quilting quince quinine quintet quintuplet quip quipped quire
quirk quirked quirkier quirky quit quite quitter quitting quiver quivered quivering quivery
quixotic quiz quizzed quizzical quizzing quoit quondam quorum quota quotable quotation quote quoted
quoth quotient quoting rabbit rabbiting rabble raccoon race racecourse raced racehorse raceme racer
racetrack raceway racing rack racked racket racketeer racking raconteur racquetball radar radial
radially radiance radiant radiantly radiate radiated radiating radiation radiator radio radioactive
radioed radiogram radioing radiologist radiology radish radium radius radon raffia raffish raffle
raffled raffling raft rafted rafter rafting rag raga ragamuffin ragged raggedly raggedy ragging
raglan ragout ragtag ragtime ragweed rail railed railing raillery railroad railroaded railroading
railway raiment rain rainbow raincoat raindrop rained rainfall rainiest raining rainmaker rainstorm
rainwater rainy raise raised raiser raisin raising rake raked raking rakish rakishly rallied rally
rallying ram ramble rambled rambler rambling ramify rammed ramming ramp rampage rampaging rampant
rampart ramping ramrod ramrodding ramshackle ran ranch ranched rancher ranching random randomly
randomness rang range ranged ranging rangy rank ranked ranker rankest ranking rankle rankled rankly
rankness rapacious rapacity rapid rapidity rapidly rapport raptor rapture rapturous rare rared
rarefied rarefy rarely rareness rarer rarest raring rarity rascal rascally rash rasp raspberry
rasped raspier rasping raspy raster rat ratchet rate rated rather ratified ratify ratifying rating
ratio ration rational rationale rationality rationally rationed rationing rattan ratted ratting
rattle rattled rattler rattlesnake rattling rattrap ratty raucous raucously rave raved ravel raven
ravened ravening ravenous ravenously raver ravine raving ravioli raw rawboned rawest rawhide
rawness ray rayon razz razzed razzing reach reachable reached reaching react reacted reacting
reaction reactionary reactivate reactive reactor read readability readable reader readership
readied readiest readily readiness reading readjust readjusted readjusting readmit readmitted
readout ready readying reaffirm reagent real realer realest realign realism realist realistic
reality reallocate really realm realty ream reamed reamer reaming reanimate reap reaped reaping
reappear reappeared reappearing reapply rear reared rearing rearm rearmed rearming rearmost
rearrange rearranged rearranging rearward reason reasonable reasonably reasoned reasoning
reassemble reassert reassess reassign reassigned reassurance reassure reassured reassuring reawaken
rebate rebated rebel rebellious rebind rebirth reborn rebound rebounded rebounding rebuff rebuffed
rebuild rebuilding rebuilt rebuke rebuked rebuking rebus rebut rebuttal rebutted recall recalled
recalling recant recanted recanting recap recapture recaptured recapturing recast recasting recede
receded receding receipt receipted receivable receive received receiver receiving recent recently
receptacle reception receptive receptor recess recessed recessive recharge recharged recharging
recheck rechecked rechecking recidivism recipe recipient reciprocal reciprocate recital recitation
recite recited reciting reckless reckon reckoned reckoning reclaim reclaimed reclaiming reclamation
recline reclined recliner reclining recluse reclusive recognition recoil recoiled recollect
recollected recombine recommend recommended recompense recompile reconcile reconciled reconciling
recondition reconfigure reconnect reconnected reconquer reconsider reconstruct reconvene recopy
record recorded recorder recording recount recounted recounting recoup recouping recourse recover
recoverable recovered recovering recovery recreant recreate recreated recreating recreation recruit
recruited recruiter recruiting recruitment rectangle rectangular rectified rectify rectifying
rectitude rector rectory recuperate recuperated recur recurrence recurrent recurring recyclable
recycle recycled recycling redbreast redcap redcoat redden reddened reddening redder reddest
reddish redecorate rededicate redeem redeemable redeemed redeemer redeeming redefine redefined
redefining redemption redeploy redesign redesigned redesigning redevelop redhead redheaded redid
redirect redirected redirecting redirection rediscover redness redo redoing redolent redone
redoubled redound redraft redraw redrawing redrawn redress redressed redressing redrew reduce
reduced reducer reducing reduction redundancy redundant redwood reed reeducate reeducated
reeducation reedy reef reefed reefing reelect reelected reelection reeled reeling reemerge reenact
reenacted reenacting reenactment reenlist reenter reentered reentry reestablish reevaluate reeve
reeving reexamine ref refer referee refereed refereeing reference referenced referencing referendum
referent referral referred referring reffed reffing refile refiled refill refilled refilling
refinance refinanced refinancing refine refined refinement refiner refinery refining refinish
refinished refinishing refit refitted refitting reflect reflected reflecting reflection reflective
reflector reflex reflexive refocus refocused reforest reform reformat reformation reformatted
reformed reformer reforming refract refracted refraction refrain refrained refraining refresh
refreshed refresher refreshing refreshment refrigerate refuel refuge refund refundable refunded
refunding refurbish refurbished refurnish refusal refuse refused refusing refutation refute refuted
refuting regain regained regaining regal regale regaled regalia regaling regally regard regarded
regarding regardless regatta regency regenerate regenerated regent regime regimen regiment
regimental regimented region regional regionally register registered registering registrar registry
regress regressed regressing regression regret regretted regretting regroup regrouped regrouping
regular regularity regularly regulate regulated regulating regulation regulator regulatory rehab
rehabbed rehabbing rehash rehashed rehashing rehearsal rehearse rehearsed rehearsing reheat rehire
rehired rehiring reimburse reimbursed reimbursing reimpose reincarnate reindeer reinforce
reinforced reinforcing reinsert reinstall reinstate reinstated reinstating reinvent reinvented
reinventing reinvest reissue reissued reiterate reiterated reiteration reject rejoice rejoiced
rejoicing rejoin rejoinder rejoined rejoining rejuvenate rejuvenated rekindle rekindled rekindling
relabel relaid relate related relating relation relational relative relatively relativity relax
relaxant relaxation relaxed relaxer relaxing relay relayed relaying relearn releasable release
released releasing relegate relegated relegating relent relented relenting relentless relevance
relevancy relevant reliability reliable reliably reliance reliant relic relied relief relieve
relieved reliever relieving religion religious religiously relinquish relish relished relishing
relive relived reliving reload reloaded reloading relocatable relocate relocated relocating
relocation reluctance reluctant reluctantly rely relying remade remain remainder remained remaining
remake remaking remand remanded remark remarkable remarkably remarked remarking remarriage
remarried remarry remarrying rematch remedial remedied remedy remedying remember remembered
remembering remembrance remind reminded reminder reminding reminisce reminisced reminiscent
reminiscing remiss remission remit remittance remitted remitting remnant remodel remorse remote
remotely remoteness remotest remount removable removal remove removed remover removing remunerate
remunerated renaissance renal rename renamed renaming rend render rendered rendering rendezvous
rending rendition renegade renege reneged reneging renegotiate renew renewable renewal renewed
renewing rennet renounce renounced renouncing renovate renovated renovating renovation renown
renowned rent rental rented renter renting renumber reoccupy reoccur reopen reopened reopening
reorder reorg rep repackage repaid repaint repainted repainting repair repaired repairing repairman
reparation repartee repast repatriate repatriated repay repaying repayment repeal repealed repeat
repeatable repeated repeatedly repeater repeating repel repelled repelling repent repentance
repentant repented repenting repertoire repertory repetition repetitious repetitive rephrase
rephrasing replace replaceable replaced replacement replacing replay replayed replaying replenish
replenished replete replica replicate replicated replicating replication replied reply replying
report reportage reported reportedly reporter reporting repose reposed reposing repository
repossess repossessed represent represented reprieve reprieved reprint reprinted reprinting
reprisal reprise reprising reproach reproached reproaching reprocess reproduce reproduced
reproducing reprogram reproof reprove reproved reproving reptile reptilian republic republican
repudiate repudiating repudiation reputable reputation repute reputed reputedly request requested
requesting require required requirement requiring requisite requisition requital requite requited
reran reread rereading reroute rerouted rerouting rerun resale reschedule rescheduled rescind
rescinded rescinding research researched researcher researching resell reselling resemblance
resemble resembled resembling resend resent resented resenting resentment reservation reserve
reserved reserving reservist reservoir reset resetting resettle reshuffle reshuffling reside
resided residence residency resident residential residing residual residue resign resignation
resigned resigning resilience resilient resin resinous resist resistance resistant resisted
resisting resistor resold resolute resolutely resolution resolve resolved resolving resonance
resonant resonate resonated resonating resort resorted resorting resound resounded resounding
resource resourceful respect respectable respectably respected respectful respecting respective
respell respiration respirator respiratory respire respired respite resplendent respond responded
respondent responding response responsible responsibly responsive rest restart restarted restarting
restate restated restating restaurant rested restful resting restitution restive restless restock
restocked restoration restore restored restorer restoring restrain restrained restraining restraint
restrict restricted restricting restroom restructure restudy resubmit resubmitted result resultant
resulted resulting resume resumed resuming resumption resupply resurface resurfaced resurfacing
resurgence resurgent resurrect resurrected resuscitate retail retailer retailing retain retained
retainer retaining retake retaken retaking retaliate retaliated retaliating retaliation retell
retelling retention retentive rethink rethinking rethought reticence reticent retina retinal
retinue retire retired retiree retirement retiring retold retook retool retooled retooling retort
retorted retouch retouched retrace retraced retracing retract retractable retracted retracting
retraction retrain retrained retread retreaded retreat retreated retreating retrench retrial
retribution retried retrieval retrieve retrieved retriever retrieving retroactive retrod retrodden
retrofit retrograde retrospect retry retrying return returnable returned returnee returner
returning retweet retype retyped reunified reunify reunion reunite reunited reuniting reusable
reuse reused reusing rev revalue revamp revamped revamping reveal revealed revealing reveille revel
revelation revelry revenue reverberate revere revered reverence reverenced reverend reverent
reverently reverie reversal reverse reversed reversible reversing reversion revert reverted
reverting review reviewed reviewer reviewing revise revised revising revision revisit revisited
revisiting revival revive revived revivify reviving revocable revoke revoked revoking revolt
revolted revolting revolution revolve revolved revolving revue revved revving reward rewarded
rewarding rewind rewinding rewire rewired rewiring reword reworded rework reworked reworking
rewound rewrite rewriting rewritten rewrote rhapsody rheostat rhetoric rhetorical rhinestone rhino
rhizome rhodium rhomboid rhombus rhubarb rhyme rhymed rhymer rhyming rhythm rhythmic rib ribald
ribaldry ribbing ribbon riboflavin rice riced rich richer richest richly richness ricing rick
rickety rickshaw ricochet ricocheted ricocheting ricotta rid riddance ridden ridding riddle riddled
riddling ride rider ridge ridged ridgepole ridging riding rife riff riffing riffle rift rifted
rifting rig rigged rigging righteous righteously rightmost rigid rigidity rigidly rigmarole
rigorous rigorously rile riled riling rill rim rimless rind ring ringed ringing ringleader ringlet
ringmaster ringside ringtone rink rinse rinsed rinsing rip ripe ripely ripen ripened ripeness
ripening riper ripest riposte ripped ripping ripple rippled rippling ripsaw rise risen riser
risible rising risk risked risking risky ritual ritualistic ritually ritziest ritzy rival rivalry
riven river riverbed riverfront riverside rivet riveted riveter riveting rivulet roach road roadbed
roadblock roadhouse roadrunner roadshow roadside roadster roadway roadwork roadworthy roam roamed
roaming roan roar roared roarer roaring roast roasted roaster roasting robe robin robocall robot
robotic robust robustly robustness rock rocked rocker rockery rocket rocketed rocketing rocketry
rockier rocking rocky rococo rod rodent rodeo roebuck roentgen roger rogered rogering rogue roguery
roguish roil roiling roister roistered roll rollback rolled roller rollick rollicking rolling
romaine roman romance romanced romancing romantic romp romped romping rood roof roofed roofer
roofing rooftop rook rooked rookery rookie rooking room roomed roomer roomful roomier roomiest
rooming roommate roomy roost roosted rooster roosting rooted rooting rootless rope roped roping
rosary rose roseate rosebud rosebush rosemary rosette rosewood rosily rosin rosiness roster rostrum
rosy rotary rotate rotated rotating rotisserie rotund rotunda rouge rouged rough roughage roughed
roughen roughest roughhouse roughing roughly roughneck roughness roughshod rouging roulette round
roundabout rounded roundelay rounder roundhouse rounding roundish roundly roundness roundup rouse
roused rousing rout route routed router routine routinely routing rove roved roving row rowboat
rowdier rowdily rowdiness rowdy rowdyism rowel rower rowing royal royalist royally royalty rub
rubbed rubberneck rubbing rubbish rubbishy rubble rubdown rube rubicund rubric ruby rucksack ruckus
rudder ruddy rudiment rudimentary rue rued rueful ruefully ruffed ruffle ruffled ruffling ruffly
rug rugby rugged ruggedly rugger rugrat ruing rule ruled ruler ruling rum rumba rumble rumbled
rumbling ruminant ruminate ruminating rummage rummaged rummaging rummy rumple rumpled rumpus run
runabout runaround runaway rundown rune rung runic runnel runner runnier running runny runoff runt
runty runway rupee rural ruse rush rushed rusher rushing rusk russet rust rusted rustic rustier
rusting rustle rustled rustler rustling rustproof rusty rut rutabaga rutted rutting rye sabbatical
sable saccharin saccharine sachem sachet sack sackcloth sacked sackful sacking sacrament sacred
sacredly sacrifice sacrificed sacrificial sacrificing sacristy sacrosanct saddle saddlebag saddled
saddler saddling safari safe safeguard safeguarded safekeeping safely safeness safer safest safety
safflower saffron sag saga sagacious sagacity sage sagebrush sagely sagged sagging saggy sago
saguaro sahib said sailboard sailboat sailcloth sailed sailfish sailing sailor saint sainted
sainthood saintly saith sake salaam salad salamander salami salaried salary sale salesclerk
salesgirl salesman salesperson saleswoman salience salient saline salinity saliva salivary salivate
salivated salivating sallow sally salmon salon saloon salsa salt salted saltier saltiest saltine
salting saltshaker saltwater salty salubrious salutary salutation salute saluted saluting salvage
salvaged salvaging salvation salve salved salver salving salvo samba same sameness samey samovar
sampan sample sampled sampler sampling samurai sanatorium sanctified sanctify sanction sanctioned
sanctioning sanctity sanctuary sanctum sand sandal sandalwood sandbag sandbagged sandbagging
sandbank sandbar sandblast sandbox sandcastle sanded sander sandhog sanding sandlot sandman
sandpaper sandpapered sandpiper sandstone sandstorm sandwich sandwiched sandy sane sanely saner
sanest sang sangfroid sanguine sanitary sanitation sanity sank sap sapience sapient sapling sapped
sapper sapphire sapping sappy sapsucker sarcasm sarcastic sardine sardonic sarong sartorial sash
sashay sashayed sashaying sass sassed sassing sassy sat satay satchel sate sated sateen satellite
satellited satiate satiated satiety satin satiny satire satiric satirical satirist satisfied
satisfy satisfying satrap saturate saturated saturating saturation satyr sauce sauced saucepan
saucer saucier saucily saucing saucy sauerkraut sauna saunaed saunter sauntered sauntering sausage
savant save saved saver saving savvied savvy saw sawdust sawed sawhorse sawing sawmill sawyer sax
saxophone say saying scabbard scad scaffold scaffolding scalar scalawag scale scaled scalene
scalier scaling scallion scallop scalloped scalpel scaly scamp scamper scampered scampi scan
scanned scanner scanning scant scanted scantily scanty scapula scarab scarce scarcely scarcer
scarcity scarecrow scarf scarfed scarfing scarify scarlet scavenge scavenged scavenger scavenging
scenario scenery scenic scented scenting schedule scheduled scheduler scheduling schema schematic
scheme schemed schemer scheming scherzo schism schist schlemiel schlep schlepped schlepping schlock
schmaltz schmaltzy schmooze schmoozed schmoozing schnauzer scholar scholarly scholarship scholastic
school schoolboy schoolchild schooled schoolgirl schoolhouse schooling schoolmarm schoolmate
schoolroom schoolwork schoolyard schooner schuss schussing schwa sciatic sciatica science
scientific scientist scintilla scion scissor scoff scoffed scoffing scofflaw scold scolded sconce
scone scoop scooped scooping scoot scooted scooter scooting scope scoped scoping scorch scorched
scorcher scorching score scoreboard scorecard scored scoreless scorer scoring scorpion scotch scour
scoured scouring scout scouted scouting scow scowl scowled scowling scrabble scrabbled scrabbling
scraggly scram scramble scrambled scrambler scrambling scrammed scrap scrapbook scrape scraped
scraper scraping scrapped scrapper scrappier scrapping scrappy scratch scratched scratching
scratchy scrawl scrawled scrawling scrawnier scrawny screech screeched screeching screechy screen
screened screening screenplay screwball screwdriver scribble scribbled scribbler scribbling scribe
scrimmage scrimp scrimped scrimping scrip script scripted scripting scripture scrod scroll scrolled
scrolling scrooge scrounge scrounged scrounging scrub scrubbed scrubber scrubbing scrubby scruff
scruffy scrumptious scrunch scrunched scrunchy scruple scrupulous scrutiny scuba scud scudding
scuff scuffed scuffing scuffle scuffled scuffling scullery scullion sculpt sculpted sculpting
sculptor sculpture sculptured scupper scuppered scurried scurrilous scurry scurrying scuttle
scuttlebutt scuttled scuttling scuzzy scythe scythed seabed seabird seaboard seacoast seafarer
seafaring seafood seagoing seal sealant sealed sealer sealskin seaman seamanship seamed seamier
seaming seamless seamstress seamy seaplane seaport sear search searched searching searchlight
seared searing seascape seashell seashore seaside season seasonable seasonal seasoned seasoning
seat seated seating seaward seaway seaweed seaworthy sebaceous secede seceded seceding secession
seclude secluded seclusion second secondarily secondary seconded secondhand seconding secondly
secrecy secret secretarial secretary secrete secreted secreting secretion secretive secretly sect
section sectional sectioned sector secular secure secured securely securing security sedan sedate
sedated sedately sedating sedation sedative sedentary sedge sediment sedimentary sedulous see seed
seeded seediest seeding seedless seedling seedy seeing seek seeker seeking seem seemed seeming
seemingly seemly seen seep seepage seeped seeping seer seesaw seethe seethed seething segment
segmented segue segued segueing seismic seize seized seizing seldom select selected selecting
selection selective selectively selectman selector selenium self selfie selfless selflessly
selfsame sell selling selloff sellout seltzer semantic semaphore semblance semester semi semicircle
semicolon semifinal seminal seminar seminary semitone senate senator senatorial send sender sending
senior seniority senna sensation sensational sense sensed senseless sensibility sensible sensibly
sensing sensitive sensitivity sensor sensory sent sentence sentenced sentencing sentience sentient
sentiment sentimental sentinel sentry sepal separable separate separated separately separating
separation separatist separator sepia septet septum sequel sequence sequenced sequencer sequencing
sequential sequester sequestered sequin sequined sequitur sequoia seraph seraphic serenade
serenaded serenading serene serenely serenity sergeant serial serially serious seriously
seriousness sermon serous serpent serpentine serrated serried serum servant serve served server
servery service serviceable serviced serviceman servicing serviette servile serving servo sesame
session set setback settable settee setter setting settle settled settlement settler settling setup
seven seventeen seventeenth seventh seventieth seventy sever several severe severed severity sew
sewed sewing sewn shabbier shabbiest shabbily shabby shack shacked shacking shad shade shaded
shading shadow shadowed shadowing shadowy shady shaft shah shake shakedown shaken shaker shakeup
shaking shaky shale shall shallot shallow shallower shallowest shallowness shalt sham shaman
shamble shambling shammed shamming shampoo shampooed shampooing shamrock shandy shanghai shanghaied
shank shantung shanty shantytown shape shaped shapeless shapely shaping shard share shared
shareholder sharer sharing shark sharked sharking sharkskin sharp sharped sharpen sharpened
sharpener sharpening sharper sharpest sharpish sharply sharpness shatter shattering shave shaved
shaven shaving shawl she sheaf sheared shearing sheath sheathe sheathed sheathing sheave shebang
shed shedding sheen sheeny sheep sheepdog sheepish sheepishly sheepskin sheer sheered sheerest
sheet sheeting shekel shelf shell shellac shelled shellfish shelter sheltered sheltering shelve
shelved shelving shenanigan shepherd shepherded shepherding sherbet sheriff sherry shied shield
shielded shielding shier shift shifted shiftiest shiftily shifting shiftless shifty shiitake shill
shilled shillelagh shilling shim shimmer shimmered shimmering shimmery shimmied shimmy shimmying
shin shinbone shindig shine shined shiner shingle shingled shingling shinier shiniest shining
shinned shinning shinny shiny ship shipboard shipload shipmate shipment shipped shipper shipping
shipshape shipyard shire shirk shirked shirker shirking shirr shirt shirted shirttail shirty shiver
shivered shivering shivery shoal shoaled shock shocked shocking shod shoddiest shoddily shoddy shoe
shoehorn shoeing shoelace shoemaker shoeshine shoestring shogun shooed shooing shook shop
shopkeeper shopped shopper shopping shoptalk shopworn shore shored shoreline shoring short shortage
shortbread shortcake shortchange shortcoming shortcut shorted shorten shortened shortening shorter
shortest shortfall shorthand shorting shortish shortlist shortly shortness shortstop shortwave
shorty should shoulder shouldered shouldering shout shouted shouter shouting shove shoved shovel
shovelful shoving show showbiz showboat showcase showcased showcasing showdown showed shower
showered showering showery showgirl showily showing showman showmanship shown showoff showpiece
showplace showroom showy shrank shred shredded shredder shredding shrewd shrewder shrewdly
shrewdness shriek shrieked shrieking shrift shrike shrill shrillest shrilling shrilly shrimp shrine
shrink shrinkage shrinking shrive shrived shriven shriving shrub shrubbery shrubby shrug shrugged
shrugging shrunk shrunken shtick shuck shucked shucking shudder shuddered shuddering shuffle
shuffled shuffler shuffling shun shunned shunning shunt shunted shush shushed shushing shut
shutdown shuteye shutout shutter shuttered shuttering shutting shuttle shuttled shuttling shy
shyest shying shyly shyness sibilant sibling sibyl sic sicced siccing side sidearm sidebar
sideboard sidecar sided sidekick sideline sidelined sidelining sidelong sidereal sideshow sidestep
sidestepped sideswipe sideswiped sidetrack sidetracked sidewalk sidewall siding sidle sidled
sidling sierra siesta sieve sieved sieving sift sifted sifter sifting sigh sighing sight sighted
sightless sightread sightseeing sightseer sigma sign signal signally signatory signature signboard
signed signer signet significant signified signify signifying signing signpost silage silence
silenced silencer silencing silent silently silhouette silhouetted silica silicate silicon silicone
silk silken silkworm silky sill sillier silliest silliness silly silo silt silted silting silver
silvered silversmith silverware silvery sim simian similar similarity similarly simile simmer
simmered simmering simpatico simper simpered simpering simple simpler simplest simplex simplicity
simplified simplify simplifying simplistic simply simulate simulated simulating simulation
simulator since sincere sincerely sincerest sincerity sinecure sinew sinewy sing singe singed
singeing singer singing single singled singling singly singsong singular singularity singularly
sink sinkable sinker sinking sinuous sinus sip siphon siphoned siphoning sipped sipper sipping sir
sire sired siren siring sirloin sirocco sisal sister sisterhood sisterly sit sitar sitcom sitter
sitting situate situated situating situation six sixpence sixteen sixteenth sixth sixtieth sixty
size sized sizer sizing sizzle sizzled sizzling skate skateboard skated skater skating skedaddle
skein skeletal skeleton sketch sketched sketchiest sketching sketchy skew skewed skewer skewered
skewering skewing ski skid skidded skidding skied skier skiff skiing skill skilled skillet skim
skimmed skimmer skimming skimp skimped skimpiest skimping skimpy skin skinflint skinful skinless
skinnier skinniest skinning skinny skintight skip skipped skippered skippering skipping skirmish
skirmishing skirt skirted skirting skit skitter skittish skivvy skulk skulked skulking skull
skullcap sky skycap skydive skydiver skydiving skying skylark skylight skyline skyrocket
skyrocketed skyward skywriting slab slabbed slack slacked slacken slackened slackening slacker
slacking slackly slackness slake slaked slaking slalom slalomed slaloming slam slammed slamming
slang slangy slant slanting slap slapdash slaphappy slapped slapping slapstick slat slate slated
slather slathered slathering slating slatted slaw sled sledded sledding sledge sleek sleeked
sleeker sleekest sleekly sleep sleeper sleepier sleepily sleeping sleepless sleepwalk sleepy
sleepyhead sleet sleeted sleety sleeve sleeveless sleigh sleighing slender slept sleuth sleuthing
slew slewed slewing slice sliced slicer slicing slick slicked slicker slickest slicking slickly
slid slide slider slideshow sliding slight slighted slighter slightest slightly slim slimmed
slimmer slimmest slimming sling slinging slingshot slink slinking slinky slip slipcover slipknot
slippage slipped slipper slipperier slipperiest slippery slipping slippy slipshod slither slithered
slithering slithery sliver slivered slog slogan slogged slogging sloop slop slopped slopping sloppy
slosh sloshed sloshing slot sloth slothful slotted slouch slouched slouching slouchy slough
sloughed sloughing sloven slovenly slow slowdown slowed slower slowest slowing slowly slowness
slowpoke slue slug sluggard slugged slugger slugging sluice sluiced sluicing slumber slumbered
slumbering slump slumped slumping slung slunk slurp slurped slurping slush slushy sly slyly slyness
small smaller smallest smallish smallness smarmy smart smarted smarten smartened smarter smartest
smarting smartly smartness smarty smash smashed smasher smashing smattering smear smeared smell
smelled smelling smelt smelted smelter smelting smidgen smile smiled smiley smiling smilingly
smirch smirk smirked smirking smith smithy smitten smock smocked smog smoke smoked smokehouse
smokeless smoker smokestack smokier smoking smoky smooch smooched smooching smoochy smooth smoothed
smoother smoothest smoothie smoothing smoothly smoothness smote smudge smudged smudging smudgy smug
smugger smugly smugness snack snacked snacking snaffle snag snagged snagging snail snailed snake
snaked snaking snaky snap snapped snapper snappier snappiest snapping snappish snappy snapshot
snare snared snaring snarky snarl snarled snarling snarly snazzier snazzy sneak sneaked sneaker
sneakier sneakiest sneaking sneaky sneeze sneezed sneezing snicker snickered snickering snide
snidely sniff sniffed sniffer sniffing sniffle sniffled sniffling sniffy snifter snip snipe sniped
snipped snippet snipping snippy snit snitch snitched snitching snooker snoop snooped snooper
snooping snoopy snoot snootiest snooty snooze snoozed snoozing snore snored snorer snoring snorkel
snorkeler snort snorted snorting snout snow snowball snowballed snowblower snowboard snowbound
snowdrift snowdrop snowed snowfall snowflake snowing snowman snowmobile snowshoe snowstorm snowsuit
snowy snub snuffbox snuffle snug snugged snugger snuggle snuggled snuggling snugly soak soaked
soaking soap soapbox soaped soaping soapstone soapy soar soaring sob sobbed sobbing sober sobered
sobering soberly sobriety soccer sociable sociably social socialism socialist socialite socially
societal society sociologist sociology sock socked socket socking soda sodden sodium sofa soft
softball soften softened softener softening softer softest softhearted softly softness software
softwood softy soggier soggily soggy soil soiled soiling sojourn sol solace solaced solar solarium
sold solder soldered soldering soldier soldiered soldiering soldierly soldiery solecism soled
solely solemn solemnity solemnly solenoid solicit solicited soliciting solicitor solicitous solid
solidarity solider solidified solidify solidifying solidity solidly soliloquy soling solitaire
solitary solitude solo soloed soloing soloist solstice soluble solution solvable solve solved
solvency solvent solver solving sombrero some somebody someday somehow someone someplace somersault
something sometime someway somewhat somewhere son sonar sonata song songbird songster songwriter
sonic sonnet sonority sonorous soon sooner soonest soot sooth soothe soothed soothing soothingly
soothsayer sop sophism sophist sophistry sophomore sophomoric soporific sopped sopping soppy
soprano sorbet sorcerer sorceress sorcery sorehead sorghum sorority sorrel sorrier sorriest sorry
sort sorted sorter sortie sortied sorting sough sought soul soulful soulfully soulmate sound
sounded sounder soundest sounding soundly soundness soundproof soundtrack soup souped souping soupy
sour source sourced sourcing sourdough soured sourer sourest souring sourly sourness souse soused
south southbound southeast southerly southern southpaw southward southwest souvenir sovereign
sovereignty soviet sow sowed soy soybean spa space spacecraft spaced spaceman spacer spaceship
spacesuit spacey spacier spaciest spacing spacious spadework spaghetti spake span spandex spangle
spaniel spanned spanner spanning spar spare spared sparely sparest sparing sparingly spark sparked
sparking sparkle sparkled sparkling sparkly sparky sparred sparring sparrow sparse sparsely
sparseness sparser sparsity spartan spasm spasmodic spat spate spatial spatially spatted spatter
spattered spattering spatula spawn spawned spawning speak speakeasy speaker speaking spear speared
spearhead spearheaded spearing spearmint special specialist specially specie specific specified
specify specifying specimen specious speck specked speckle speckled spectacle spectacular spectator
spectral spectrum speculate speculated speculating speculation speculator sped speech speechless
speed speedboat speeder speediest speedily speeding speedometer speedster speedup speedway speedy
spell spellbind spellbound spellcheck speller spelling spend spender spending spendthrift spent
sphere spherical spheroid sphinx spice spiced spicier spicing spicy spider spidery spied spiel
spiffy spigot spike spiked spikier spiking spiky spill spillage spilling spillway spin spinach
spinal spindle spindly spine spinet spinnaker spinning spiny spiral spirally spire spirit spirited
spiriting spiritual spiritually spitball spitfire splash splashdown splashed splashing splashy
splat splatter splattered splattering splay splayed spleen splendid splendidly splice spliced
splicer splicing spline splint splinted splinter splintered splintering splinting split splitting
splodge splotch splotchy splurge splurged splurging splutter spoil spoilage spoiler spoiling
spoilsport spoke spoken spokesman spokeswoman sponge sponged sponger spongier sponging spongy
sponsor sponsored sponsoring sponsorship spontaneity spontaneous spoof spoofed spool spooled spoon
spooned spoonful spooning spoor sporadic spore sporran sport sported sportiest sporting sportive
sportscast sportsman sportswear sporty spot spotless spotlight spotted spotter spottiest spotting
spotty spousal spouse spout spouted spouting sprain sprained sprang sprat sprawl sprawled sprawling
spray sprayed sprayer spraying spread spreader spreading spreadsheet spree spreed sprig sprightly
spring springboard springiest springing springtime springy sprinkle sprinkled sprinkler sprinkling
sprint sprinter sprinting sprite spritz spritzed spritzer sprocket sprout sprouted sprouting spruce
spruced sprucing sprung spry spryly spryness spud spume spumoni spun spur spurious spurn spurned
spurning spurred spurring spurt spurted spurting sputter sputtering spy spyglass spying spyware
squab squabble squabbling squad squadron square squared squarely squarest squaring squarish squash
squashed squashing squashy squat squatted squatter squatting squawk squawked squawking squeak
squeaked squeaker squeaking squeaky squeal squealed squealer squealing squeamish squeegee squeeze
squeezed squeezer squeezing squelch squelched squelching squelchy squid squiggle squiggly squint
squinted squinting squire squired squiring squirrel squish squished squishing squishy sriracha
stability stable stabled stablest staccato stack stacked stacking stadium staff staffed staffer
staffing stag stage stagecoach staged stagger staggered staggering staging stagnant stagnate
stagnated stagnation stagy staidly stain stained staining stainless staircase stairway stairwell
stake staked stakeout staking stale staled stalemate stalemated staler staling stalk stalked stall
stalled stalling stallion stalwart stamen stamina stamp stamped stampede stamping stance stanch
stanchion standard standby standoff standout standpoint standstill stanza staple stapled stapler
stapling star starboard starch starched starchy stardom stare stared starer starfish stargazer
staring stark starkly starless starlet starlight starling starlit starred starring starry start
started starter starting startle startled startling startlingly startup stash stashed stashing
state stated statehood statehouse stateless stately statement stateroom stateside statesman
statewide static stating station stationary stationed statistic statistical statuary statue
statuesque statuette stature status statute statutory staunch staunched staunchest staunching
staunchly stave staved staving stay stayed stayer staying stead steadfast steadier steadily steady
steadying stealth stealthier stealthiest stealthily stealthy steam steamboat steamed steamer
steaming steamroll steamrolled steamroller steamship steamy steed steel steeled steeling steely
steep steeped steeper steepest steeple steeply steepness steer steerage steered steering stein
stellar stem stemmed stemming stencil stenography stent step stepbrother stepchild stepdad
stepfather stepladder stepmom stepmother stepped stepper stepping stepsister stepson stereo
stereotype sterling stern sterner sternest sternly sternness sternum steroid stethoscope stevedore
stew steward stewardess stewed stewing stick sticker stickier stickiest sticking stickler stickpin
stickup sticky stiff stiffed stiffen stiffened stiffener stiffening stiffer stiffest stiffing
stiffly stiffness stifle stifled stifling stigma stiletto still stilled stilling stillness stilt
stilted stimulant stimulate stimulated stimulating stimulation stimulus sting stinger stinging
stingray stingy stint stinted stinting stipend stipple stippled stippling stipulate stipulated
stipulation stir stirred stirrer stirring stirrup stitch stitched stitching stoat stock stockade
stockbroker stocked stockholder stocking stockpile stockpiled stockpiling stockroom stocky
stockyard stodgy stoic stoical stoicism stoke stoked stoking stole stolid stolidly stomach
stomached stomp stomped stomping stone stonewall stonewalled stoneware stonier stoniest stonily
stony stood stooge stool stoop stooped stooping stop stopgap stoplight stopover stoppage stopped
stopper stoppered stopping stopwatch storage store stored storefront storehouse storekeeper
storeroom storied storing stork storm stormed stormily storming stormy story storybook storyteller
stout stoutest stoutly stove stovepipe stow stowaway stowed stowing straddle straddled straddling
straggle straggled straggler straggling straggly straight straighten straighter straightest strain
strained strainer straining straiten strand stranding strange strangely strangeness stranger
strangest strap strapless strapped strapping stratagem strategic strategist strategy stratified
stratify stratum straw strawberry strawed stray strayed straying streak streaked streaker streaking
streaky stream streamed streamer streaming streamline streamlined street streetcar streetlight
streetwise strength strengthen strenuous strenuously strep stress stressed stressing stretch
stretched stretcher stretching stretchy strew strewed strewing strewn striated strict stricter
strictest strictly strictness stricture stridden stride strident striding strife strike strikeout
striking strikingly string stringed stringent stringiest stringing stringy stripe stripey strive
striven striving strobe strode stroll strolled stroller strolling strong strongbox stronger
strongest stronghold strongly strontium strop strophe stroppy strove struck structural structure
structured structuring strudel struggle struggled struggling strum strumming strung strut strutted
strutting stub stubbed stubbing stubble stubbly stubborn stubby stucco stuccoing stuck student
studentship studio stuff stuffed stuffier stuffily stuffing stuffy stultify stumble stumbled
stumbling stump stumped stumping stumpy stun stung stunned stunning stunningly stunt stunted
stunting stupefied stupefy stupefying stupendous stupor sturdier sturdiest sturdily sturdiness
sturdy sturgeon sty style styled styling stylish stylishly stylist stylistic stylus stymie stymied
styptic suave suavely suavity sub subatomic subbed subbing subclass subculture subdivide subdivided
subdividing subdivision subdue subdued subduing subgroup subhead subject subjected subjecting
subjective subjoin subjunctive sublease sublet subletting sublimate sublime sublimely subliminal
sublimity submarine submerge submerged submerging submerse submersible submersion submission
submissive submit submitted submitting subordinate suborn suborned suborning subplot subprime
subprogram subroutine subscribe subscribed subscriber subscribing subscript subsection subsequent
subservient subset subside subsided subsidiary subsiding subsidy subsistence subsoil subsonic
subspace substance substandard substantial substation substitute substituted substrate subsume
subsumed subsystem subteen subterfuge subtitle subtle subtler subtlest subtlety subtly subtotal
subtract subtracted subtracting subtraction suburb suburban suburbia subversion subvert subverted
subverting subway succeed succeeded succeeding success successful succession successive successor
succinct succincter succinctly succotash succulent such suchlike sucrose suction suctioned
suctioning sudden suddenly suddenness sue sued suede suet suffice sufficed sufficiency sufficient
sufficing suffix suffrage suffuse sugar sugarcane sugarcoat sugared sugarless sugary suggest
suggested suggestible suggesting suggestion suggestive suing suit suitability suitable suitably
suitcase suited suiting suitor sukiyaki sulk sulked sulking sullen sullied sully sullying sultan
sultana sultry sumac summarily summary summation summed summer summerhouse summering summertime
summery summing summit summitry summon summoned summoning sumo sump sumptuous sunbathe sunbathing
sunbeam sunblock sunburn sunburned sunder sundered sundial sundown sundry sunfish sunflower sung
sunk sunken sunlamp sunless sunlight sunlit sunned sunnier sunniest sunning sunny sunrise sunroof
sunscreen sunset sunshine sunspot sunstroke suntan suntanned sunup sup super superb superbly
superego superficial superfluous superhuman superimpose superior superiority superlative superman
supermarket supermodel supernova superpower superscript supersede superseded superseding supersize
supersonic superstar supervise supervised supervising supervision supervisor supervisory supine
supped supper supping supplant supplanted supplanting supple supplement supplied supplier supply
supplying support supported supporter supporting supportive suppose supposed supposedly supposing
supposition suppress suppressed suppressing suppression supreme supremely surcease surcharge sure
surefire surely sureness surer surest surety surf surface surfaced surfacing surfboard surfed
surfeit surfer surfing surge surged surgeon surgery surgical surgically surging surlier surliest
surliness surly surmise surmised surmount surmounted surmounting surname surpass surpassed
surpassing surplice surplus surplussed surprise surprised surprising surreal surrealism surrealist
surrender surrendered surrey surrogate surround surrounded surrounding surtax survey surveyed
surveying surveyor survival survive survived surviving survivor susceptible sushi suspect suspected
suspecting suspend suspender suspending suspense suspension suspicion suspicious sustain
sustainable sustained sustaining sustenance suture sutured suturing svelte swab swabbed swabbing
swaddle swaddled swaddling swag swagger swaggered swaggering swain swam swami swamp swamped
swamping swampy swan swank swanked swankier swankiest swanky swanning swap swapped swapping sward
swarm swarmed swarming swash swashing swat swatch swath swathe swathed swatted swatter swatting
sway swaying swear swearing sweat sweated sweater sweatier sweatiest sweating sweatshirt sweaty
sweep sweeper sweeping sweet sweeten sweetened sweetener sweetening sweeter sweetest sweetheart
sweetie sweetish sweetly sweetness swell swelled sweller swellest swelling swelter sweltering swept
swerve swerved swerving swift swifter swiftest swiftly swiftness swig swigged swigging swill
swilled swilling swim swimmer swimming swimmingly swimsuit swing swinging swipe swiped swiping
swirl swirled swirling swirly swish swished swishing switch switchable switchboard switched
switching swivel swollen swoon swooned swooning swoop swooped swooping sword swordfish swordplay
swordsman swore sworn swum swung sybarite sycamore sycophant syllabic syllable syllabus syllogism
sylph sylvan symbiosis symbiotic symbol symbolic symbolism symmetric symmetrical symmetry
sympathetic sympathy symphonic symphony symposium synapse synced synchronous syndicate syndicated
syndication synergy synod synonym synonymous synopsis syntactic syntax synthesis synthetic syrup
syrupy system systematic systemic systolic tab tabbed tabbing tabby tabernacle table tableau
tablecloth tabled tablespoon tablet tableware tabling tabloid taboo tabooed tabular tabulate
tabulating tabulation tacit tacitly taciturn tack tacked tacker tackiest tackiness tacking tackle
tackled tackler tackling tacky taco tactful tactfully tactic tactical tactically tactician tactile
tactless tactlessly tad tadpole taffeta taffy tag tagged tagger tagging tail tailcoat tailed
tailgate tailgated tailgating tailing tailless taillight tailor tailored tailoring tailpipe
tailspin tailwind taint tainted take taken takeoff takeout takeover taker taking talc talent
talented talisman talk talkative talked talker talking talky tall taller tallest tallied tallish
tallness tallow tally tallyho tallying talon tam tamable tamale tamarind tambourine tame tamed
tamely tameness tamer tamest taming tamp tamper tampered tampering tamping tan tanager tandem
tangelo tangent tangential tangerine tangible tangibly tangle tangled tangling tango tangoed tank
tankard tanked tanker tankful tanking tanned tannery tannin tanning tantamount tantrum tap tape
taped taper tapered tapering tapestry taping tapioca tapir tapped tapper tapping taproom taproot
tar tarantula tardily tardiness tardy tare target targeted targeting tariff tarmac tarmacked
tarmacking tarnish taro tarot tarp tarpaulin tarpon tarragon tarred tarried tarring tarry tarrying
tartan tartar task tasked tasking taskmaster tassel taste tasted tasteful tastefully tasteless
taster tastier tastiest tasting tasty tat tater tatted tattered tatting tattle tattled tattletale
tattling tattoo tattooed tattooing tatty taught taupe tautly tautness tautology tavern tawdry tawny
tax taxable taxation taxed taxi taxicab taxidermy taxied taxiing taxing taxonomy taxpayer tea
teabag teach teachable teacher teaching teacup teak teakettle teal tealight team teamed teammate
teamster teamwork teapot tear teardrop teared tearful tearfully tearing tearoom teary tease teased
teasel teaser teasing teaspoon teaspoonful teatime technical technically technician technique
techno technology tedious tediously tedium teed teeing teemed teeming teen teenage teenager
teeniest teeny teeter teetering teethe teethed teething teetotal telecast telegram telegraph
telegraphed telekinesis telemetry telepathic telepathy telephone telephoned telephonic telephoning
telephoto telescope telescopic telescoping telethon teletype televise televised televising
television telex telexed tell teller telling telltale telly temblor temerity temp temped temper
tempera temperament temperance temperate temperature tempered tempering tempest tempestuous temping
template temple tempo temporal temporarily temporary tempt temptation tempted tempter tempting
tempura ten tenable tenacious tenacity tenancy tenant tend tended tendency tender tendered tenderer
tenderest tenderfoot tendering tenderloin tenderly tenderness tending tendon tendril tenement tenet
tenfold tennis tenon tenor tenpin tense tensile tension tent tentacle tentative tentatively tented
tenth tenting tenuous tenuously tenure tenured tepid tequila terabit terabyte term termed terminate
terminated terminating termination terminator terming terminology terminus termite termly tern
terrace terrain terrapin terrarium terrestrial terrier terrific territorial territory terse tersely
terseness tersest tertiary test testable testament testate tested tester testified testify
testifying testily testimonial testimony testing testy tether tethered tethering text textbook
texted textile texting textual textually textural texture textured thalamus thallium than thank
thanked thankful thankfully thanking thankless that thatch thatched thatching thaw thawed thawing
the theatrical thee theism theist theistic them thematic theme themed then thence theocracy
theologian theological theology theorem theoretic theoretical theorist theory therapeutic therapist
therapy there thereabout thereafter thereby therefore therein thereof thereon thereto thereupon
therewith thermal thermometer thermostat thesaurus thesis thespian theta they thick thicken
thickened thickener thickening thicker thickest thicket thickly thickness thickset thigh thighbone
thimble thin thine thing thingamajig thingy think thinker thinking thinly thinned thinner thinness
thinnest thinning third thirdly thirst thirsted thirstier thirstily thirsting thirsty thirteen
thirteenth thirtieth thirty this thistle thither thoracic thorax thorium thorn thorough thoroughly
thou though thought thoughtful thousand thousandth thrall thread threadbare threaded threading
thready three threefold threnody thresh thresher threshing threshold thrice thrift thrifty thrill
thrilled thriller thrilling thrive thrived thriving throat throaty throb throbbing throe throng
thronging through throughout throughput throw throwaway throwback thrower throwing thrown thrum
thrumming thrush thrust thrusting thud thudded thudding thumb thumbed thumbing thumbnail thumbtack
thump thumped thumping thunder thunderbolt thunderclap thundered thundering thunderous thus thwack
thwart thy thyme thymus thyroid thyself tiara tibia tick ticked ticker ticket ticketed ticketing
ticking tickle tickled tickling ticklish tidal tided tidied tidier tidiest tidily tidiness tiding
tidy tidying tie tiebreaker tied tier tiered tiff tiffed tiffing tiger tight tighten tightened
tightening tighter tightest tightfisted tightly tightness tightrope tightwad tigress tilde tile
tiled tiler tiling till tillable tillage tilled tiller tilling tilt tilted tilting timber timbered
time timed timekeeper timeless timeline timely timepiece timer timescale timetable timeworn
timezone timid timing timpani tin tincture tinder tinderbox tine tinfoil ting tinge tinged tinging
tingle tingled tingling tingly tinier tiniest tinned tinning tinny tinsel tinsmith tint tinted
tinting tiny tip tipped tipper tipping tipple tippler tipster tiptoe tiptoed tiptoeing tiptop
tirade tiresome tissue titanic titanium tithe tithing title titled titling titular tizzy toad
toadstool toady toadying toast toasted toaster toasting toasty tobacco tobacconist toboggan
tobogganing tocsin today toddle toddled toddler toddling toddy toe toehold toenail toffee tofu tog
toga together toggle toil toiled toiler toilette toiling toilsome token tokenism told tolerable
tolerably tolerance tolerant tolerate tolerated tolerating toll tollbooth tollgate tolling tom
tomato tomcat tome tomfoolery tomorrow ton tonal tonality tone toned toneless toner tong tongue
tonic toniest tonight toning tonnage tonsil tonsorial tonsure tony too took tool toolbar toolbox
tooled tooling toolkit toot tooted tooter tooth toothache toothbrush toothier toothpaste toothpick
toothsome toothy top topaz topcoat topic topical topknot topmast topmost topography topology topped
topping topple toppled toppling topsail topside topsoil toque torch torched torching tore toreador
torpid torpidity torpor torque torqued torrent torrential torrid torso tort tortilla tortoise
tortuous torus toss tossed tossing tossup tot total totality totally tote toted totem totemic
toting totted totter tottering totting toucan touch touchdown touched touching touchstone tough
toughen toughened toughening tougher toughest toughing toughly toughness toupee tour toured touring
tourism tourist touristy tournament tourney tourniquet tousle tousled tout toward towel tower
towered towering towhead towheaded towing town townhouse township townsman towpath toxicology toy
toyed toying trace traceable traced tracer tracery trachea tracing track tracked tracker tracking
traction tractor trade traded trademark trademarked trader tradesman trading tradition traditional
traduce traduced traffic trail trailblazer trailed trailer trailing train trained trainee trainer
training traipse traipsed traipsing trait trajectory tram trammel trample trampled trampling
trampoline trance tranquil transact transacted transacting transaction transceiver transcend
transcended transcribe transcribed transcript transducer transept transfer transferred transfix
transform transformed transformer transfuse transfusion transient transistor transit transited
transiting transition transitive transitory translate translated translating translation translator
translucent transmit transmitted transmitter transmute transom transparent transpire transpired
transpiring transplant transponder transport transported transporter transpose transposed
transverse trapdoor trapeze trapezoid trash trashcan trashed trashier trashing trashy travail
travel traverse traversed traversing trawl trawled trawler trawling tray treacle tread treading
treadle treadmill treasure treasured treasurer treasury treat treatable treated treating treatise
treatment treaty treble trebled tree treed treeing treeless treetop trefoil trek trekked trekking
trellis tremble trembled trembling tremendous tremolo tremor trench trenchant trenched trend
trended trendier trendiest trendily trending trendy trepidation trespass trespassed trespasser
trespassing tress trestle triad triage trial triangle triangular triathlon tribe tribunal tribune
tributary tribute trice trick tricked trickier trickiest tricking trickle trickled trickling
trickster tricky tricycle trident tried trier trifecta trifle trifled trifling trig trigger
triggered triggering trike trill trilled trillion trilogy trim trimaran trimester trimly trimmed
trimmer trimming trimness trinity trinket trio trip tripe triple tripled triplet triplicate
tripling triply tripod tripped tripping triptych trisect trite tritely triumph triumphal triumphant
triumphed triumphing trivet trivial triviality trivially trochee trod trodden troika troll trolley
trombone tromp tromped tromping troop trooped trooper trooping trope trophy tropic tropical tropism
trot troth trotted trotting troubadour trouble trough trounce trounced trouncing trouped trouper
trouser trousseau trout trowel troy truancy truant truce truck trucked trucker trucking truckle
truckload truculent trudge trudged trudging true trued truer truest truffle truing truism truly
trump trumped trumpery trumpet trumpeted trumpeter trumpeting trumping truncate truncated
truncation trundle trundling trunk trunking truss trussed trust trusted trustful trusting
trustworthy trusty truth truthful truthfully try trying tryout tub tuba tube tubed tubeless
tuberous tubful tubing tubular tuck tucked tuckered tucking tuft tufted tufting tug tugboat tugged
tugging tuition tulip tulle tumble tumbled tumbler tumbling tumid tummy tumult tumultuous tun tuna
tundra tune tuned tuneful tuneless tuner tungsten tunic tuning tunnel tunny turban turbid turbine
turbojet turbot turbulence turbulent tureen turf turfed turfing turgid turgidly turkey turmeric
turmoil turn turnabout turnaround turned turning turnip turnkey turnoff turnout turnover turnpike
turnstile turntable turpentine turpitude turquoise turret turreted turtle turtledove turtleneck
tusk tusked tussle tussled tussock tutelage tutor tutored tutorial tutoring tutu tux tuxedo twaddle
twain twang twanged twanging tweak tweaked tweaking twee tweed tweedy tweet tweeted tweeting
twelfth twelve twentieth twenty twice twiddle twiddled twiddling twig twigged twiggy twilight twill
twin twine twined twinge twinged twining twinkle twinkled twinkling twinned twinning twirl twirled
twirler twirling twirly twist twisted twisting twisty twitch twitched twitching twitchy twofer
twofold twosome tycoon tying tyke tympanum type typecast typed typeface typescript typeset
typesetter typesetting typewrite typewriter typewriting typewritten typewrote typical typically
typified typify typing typist typo typographic tyro ubiquitous ubiquity udder ugh ulna ulterior
ultimate ultimately ultimatum ultra ultrasonic ultrasound ultraviolet ululate umbel umber umbilical
umbilicus umbrage umbrella umiak umlaut ump umped umping umpire umpired umpiring umpteen umpteenth
unabashed unabated unable unabridged unaccepted unadorned unadvised unaffected unafraid unaided
unaltered unambiguous unanimity unanimous unanimously unannounced unanswered unarmed unashamed
unasked unassigned unassisted unassuming unattached unattended unavailable unavoidable unavoidably
unaware unbalanced unbar unbarred unbearable unbearably unbeatable unbeaten unbecoming unbelief
unbend unbending unbent unbiased unbidden unbind unblock unblocked unblocking unbolt unbosom
unbound unbounded unbreakable unbridled unbroken unbuckle unbuckled unburden unburdened unburdening
unbutton unbuttoned unbuttoning uncalled uncannily uncanny uncaring uncased unceasing uncensored
uncertain uncertainty unchanged unchanging uncharted unchecked uncivil unclaimed unclasp uncle
unclear uncoil uncommon uncommonly unconfirmed unconnected unconvinced uncooked uncork uncorked
uncorking uncountable uncounted uncouple uncoupled uncouth uncover uncovered uncovering unction
unctuous uncultured uncut undamaged undated undaunted undecidable undecided undeclared undefeated
undefended undefined undeniable undeniably under underact underarm underbelly underbid underbrush
undercover undercut underdog underdone underfed underflow underfoot undergo undergoing undergone
undergrad underground undergrowth underhand underhanded underlain underlay underlie underline
underlined underling underlining underlying underneath underpaid underpass underpay underpaying
underpin underrate underrated underrating underscore underscored undersea undersell undershirt
underside undersold understand understate understated understood understudy undertake undertaken
undertaking undertone undertook undertow underwater underwear underweight underwent underworld
underwrite underwrote undeserved undetected undeveloped undid undignified undiluted undisclosed
undisputed undisturbed undivided undo undoing undone undoubted undoubtedly undulant undulate unduly
undying unearned unearth unearthed unearthing unearthly unease uneasy uneaten uneconomic unedited
uneducated unemployed unending unequal unequally unequivocal unerring uneven unevenly unexpected
unexplained unexplored unfailing unfaithful unfamiliar unfasten unfastened unfeasible unfeeling
unfetter unfettered unfilled unfinished unfit unfold unfolded unfolding unforeseen unformed
unfounded unfriend unfriendly unfrock unfurl unfurled unfurling ungainly unguarded unguent ungulate
unhand unhanded unhappy unharmed unheard unheeded unhelpful unhitch unhitched unhook unhooked
unhooking unhorse unhorsed unhurt unicorn unicycle unification unified uniform uniformed uniformity
uniformly unify unifying unilateral unimportant uninformed uninhabited uninhibited uninitiated
uninjured uninspiring uninsured unintended uninvited union unionism unionist unique uniquely
uniqueness unison unit unitary unite united uniting unity universal universally universe university
unjustified unkempt unkind unkindest unkindly unkindness unknowable unknowing unknowingly unknown
unlace unlacing unlatch unlatched unlawful unlawfully unleaded unlearn unleash unleashed unleashing
unless unlicensed unlike unlikeliest unlikely unlimited unlisted unload unloaded unloading unlock
unlocked unlocking unloose unloosed unluckier unluckiest unlucky unmade unmake unmaking unmarked
unmarried unmask unmasked unmasking unmatched unmissed unmitigated unmodified unmoral unmoved
unnamed unnatural unnaturally unnecessary unneeded unnerve unnerved unnerving unnoticed unobserved
unobtrusive unoccupied unofficial unopened unopposed unorthodox unpack unpacked unpacking unpaid
unpaved unpick unpin unplanned unplug unplugged unplugging unpopular unprepared unprintable
unprotected unproved unproven unprovoked unpublished unpunished unqualified unquote unravel
unreachable unread unreadable unready unreal unrealistic unreality unrefined unrelated unrelenting
unreliable unrequited unreserved unresolved unrest unripe unroll unrolled unrolling unromantic
unruffled unruliness unruly unsaddle unsaddled unsafe unsaid unsalted unsanitary unsay unscathed
unscheduled unscramble unscrew unscrewed unscrewing unseal unsealed unsealing unseat unseated
unseeing unseemly unseen unselfish unsent unset unsettle unsettled unsettling unshaven unsightly
unsigned unsnap unsnapped unsnarl unsociable unsold unsolicited unsolved unsound unspeakable
unspecified unspoiled unspoken unstable unstated unsteady unstop unstoppable unstrung unstuck
unsubtle unsuitable unsuited unsung unsure untainted untamed untangle untangled untangling untapped
untaught untenable untested unthinkable unthinking untidy untie untied until untimely untiring
untitled unto untold untouched untoward untrained untreated untried untrue untruth untruthful
untutored untwist untying unusable unused unusual unusually unveil unveiled unveiling unvoiced
unwarranted unwary unwashed unwavering unwed unwell unwieldy unwilling unwind unwinding unwise
unwisely unwitting unwittingly unwonted unworkable unworldly unwound unwrap unwrapped unwrapping
unwritten unyielding unzip unzipped unzipping upbeat upbraid upbringing upcoming upcountry update
updated updating upend upended upfront upgrade upgraded upgrading upheaval upheld uphill uphold
upholding upholster upholstered upholstery upkeep upland uplift uplifted uplifting upload uploaded
uploading upmarket upon upped upper uppercase uppercut uppermost upping upraise upraised upright
uprising uproot uprooted uprooting upscale upset upshot upside upstage upstaged upstaging
upstanding upstart upstate upstream upsurge upswing uptake uptight uptown upturn upturned upward
upwardly uranium urban urbane urbanity urchin urge urged urgency urging usable usage use used
useful usefully usefulness useless user username usher ushered using usual usually usurer usurious
usurp usurped usurper usurping usury utensil utilitarian utility utmost utopia utter utterance
uttered uttering utterly uttermost uvula uvular vacancy vacant vacantly vacate vacated vacating
vacation vacationed vacationer vacationing vaccinate vaccinated vaccinating vaccination vaccine
vacillate vacillating vacuity vacuous vacuum vacuumed vacuuming vagabond vagary vague vaguely
vaguest vain vainest vainly valance valence valentine valet valeted valeting valiant valiantly
valid validate validated validating validation validity validly valise valley valorous valuable
valuation value valued valueless valuing valve valved valving vamoose vamoosed vamoosing vamp
vamped vamping van vanadium vanguard vanilla vanish vanished vanishing vanity vanned vanning
vanquish vanquished vanquishing vantage vape vaporous variability variable variably variance
variant variate variation varicose varied variety various variously varlet varmint varnish
varnished varnishing varsity varying vascular vase vast vaster vastest vastly vastness vat vatted
vatting vaudeville vault vaulted vaulter vaulting vaunt vaunted veal vector vectored vectoring veep
veer veered veering vegan vegetable vegetarian vegetate vegetated vegetation vegetative veggie
vehement vehemently vehicle vehicular veil veiled veiling veined veining vellum velocity velour
velvet velveteen velvety venal venality venally vend vended vending vendor veneer veneered
venerable venerate venerated veneration venial venison venous vent vented ventilate ventilated
ventilating ventilation ventilator venting ventral ventricle venture ventured venturing venue
veracity verb verbal verbally verbatim verbena verbiage verbose verbosity verdant verdict verdigris
verdure verge verged verging veriest verifiable verified verify verifying verily veritable verity
vermilion vermouth vernacular vernal versatile versatility verse versed versify versing version
versus vertebra vertebral vertebrate vertex vertical vertically vertigo verve very vesicle vesper
vessel vest vestal vested vestibule vestige vestigial vesting vestment vestry vet vetch veteran
veterinary veto vetoed vetoing vetted vetting vex vexatious vexed via viability viable viaduct vial
viand vibe vibrancy vibrant vibrate vibrated vibrating vibration vibrato viburnum vicar vicarage
vicarious vicariously vice viced viceroy vicing vicinity vicious victor victorious victory victual
video videoed videotape videotaped videotaping vie vied view viewed viewer viewing viewpoint vigil
vigilance vigilant vigilante vignette vigorous vigorously villa village villager villein vim
vindicate vindicated vindicating vindication vindictive vine vinegar vinegary vineyard vintage
vintner vinyl viol viola violable violet violin violinist violist viper viral vireo virgule
virology virtual virtually virtue virtuosity virtuoso virtuous virtuously visa visaed visage
visaing viscera visceral viscid viscosity viscount viscous viscus visibility visible visibly
visionary visit visitation visited visiting visitor vista visual visually vital vitality vitally
vitamin vitiate vitiated vitreous vitriol viva vivace vivacious vivaciously vivacity vivid vividly
vividness vivified vivify vixen vixenish vizier vocabulary vocal vocalic vocalist vocally vocation
vocational vocative vociferous vodka vogue voguish voice voiced voiceless voicemail voicing void
voided voiding voile volatile volatility volcanic volcano vole volition volley volleyball volt
voltage voltaic voluble volubly volume voluminous voluntarily voluntary volunteer volunteered
voracious voracity vortex votary vote voted voter voting votive vouch vouched voucher vouching
vouchsafe vow vowed vowel vowing voyage voyaged voyaging vulnerable vuvuzela vying wad wadded
wadding waddle waddled waddling waded wader wadi wading wafer waffle waffled waffling waft wafted
wafting wag wage waged wager wagered wagering wagged wagging waggish waggle waggled waggling waging
wagon waif wainscot waistband waistcoat waistline wait waited waiter waiting waitress waiver wake
waked wakeful waken wakened waking walk walked walking walkway wall wallaby walled wallet walleye
walleyed wallflower walling wallow wallowed wallowing wallpaper wallpapered wally walnut walrus
waltz waltzed waltzing wan wand wander wandered wanderer wandering wane waned wangle wangled waning
wanly wannabe want wanted wanting wapiti warble warbled warbler warbling ward warded warden warder
warding wardrobe wardroom warehouse warehoused warehousing warhorse warlike warlock warm warmed
warmer warmest warming warmly warmth warned warp warped warping warrant warranted warranty warren
warrior warship warthog wartime wash washable washbasin washboard washbowl washcloth washed washer
washing washout washroom washstand washtub washy wasp waspish wassail wastage waste wastebasket
wasteful wastefully wasteland wastepaper waster wasting wastrel watch watchband watchdog watched
watchful watching watchmaker watchman watchtower watchword water waterbed watered waterfall
waterfront watering waterline waterlogged watermark watermarked watermelon waterproof watershed
watertight waterway watery watt wattage wattle wave waved waveform wavelength wavelet wavered
waverer wavering waviness waving wavy wax waxed waxen waxiness waxing waxwing waxwork waxy way
wayfarer waylaid waylay waylaying wayside wayward weaken weakened weakening weaker weakfish
weakness weal wealth wealthier wealthiest wealthy wean weaned weaning wear wearable wearer wearing
wearisome weasel weaselly weathered weathering weatherman weave weaved weaving web webbed webbing
webcam webcast webinar webisode webmaster website wed wedded wedding wedge wedged wedging wedlock
wee weed weeded weeder weeding weedy week weekday weekend weekly weeknight weevil weft weighed
weighing weightier weightless weighty weir weird weirder weirdest welcome welcomed welcoming weld
welded welder welding welkin well welled welling wellington wellness wellspring welly welt welted
welter welting wend wended wending went were west westbound westerly western westward wet wetland
wetly wetness wettest whack whacked whacking whale whalebone whaled whaler whaling wham whammed
whammy wharf what whatever whatnot whatsoever wheal wheat wheaten wheedle wheedled wheedling wheel
wheelbarrow wheelbase wheeled wheeling wheeze wheezed wheezily wheezing wheezy whelk whelp whelped
when whence whenever whereat whereby wherein whereof whereon whereupon wherever wherewithal whether
whetstone whetted whetting whew which whichever whiff whiffed whiffing while whiled whiling whilst
whim whimper whimpered whimpering whimsical whined whiner whining whinnied whinny whiny whip
whipcord whiplash whippet whirl whirligig whirling whirlpool whirlwind whirred whirring whisk
whisked whisker whiskered whisking whisper whispered whispering whist whistle whistled whistling
white whitecap whitefish whiten whitened whiteness whitening whither whittle whittled whittler
whittling whizzed whizzing who whoa whodunit whoever whole wholeness wholesale wholesaler wholesome
wholly whom whomever whoop whooped whoopee whooping whoosh whooshed whooshing whopper whopping
whose whosoever why wick wicket wide widely widen widened wideness widening wider widespread widest
width wielded wielder wielding wife wifely wig wigged wigging wiggle wiggled wiggler wiggling
wigwag wiki wild wildcat wildcatting wildebeest wilderness wildest wildfowl wildlife wildly
wildness wiliness wiling will willed willing willingly willingness willow willowy willpower wilt
wilted wilting wily wimple win wince winced winch winched wincing wind windbag windbreaker windburn
winded winder windfall windiest winding windlass windless windmill windmilling window windowing
windowpane windowsill windpipe windscreen windshield windsock windstorm windsurf windsurfing
windswept windup windward windy wine wineglass winery wing winged winging wingless wingnut wingspan
wingtip wink winked winker winking winner winning winnow winnowed winsome winter wintered wintering
wintertime wintry wipe wiped wiper wiping wire wired wireless wiretap wiretapping wiriness wiring
wiry wisdom wise wiseacre wisecrack wised wisely wiser wisest wish wishbone wished wisher wishful
wishing wising wisp wispy wist wisteria wit witchcraft witched witchery witching with withal
withdraw withdrawing withdrawn withdrew withheld withhold withholding within without withstand
withstood witness witnessed witnessing witticism wittier wittiest wittily witting witty wive wiz
wizard wizardry wobble wobbled wobbling wobbly wok woke woken wolf wolfed wolfing wolfish wolfram
woman womanhood womankind womanly wombat wonder wondered wonderful wonderfully wondering wonderland
wonderment wondrous wont wonted woodbine woodchuck woodcut woodcutter wooded wooden woodenly
wooding woodland woodman woodpecker woodpile woodshed woodsman woodwind woodwork woodworm wooed
wooer woof woofed woofer woofing wooing wool woolly woozy word worded wording wordless wordplay
wordy wore work workable workaday workaholic workbench workbook workday worked worker workfare
workflow workforce workhorse workhouse working workingman workload workman workmanship workout
workplace worksheet workshop workstation workweek world worldly worldwide worm wormed wormhole
worming wormwood wormy worn worrisome worrywart worship worth worthier worthiest worthily
worthiness worthwhile worthy wot would wove woven wow wowed wowing wrangle wrangled wrangler
wrangling wrap wraparound wrapped wrapper wrapping wrath wreak wreaked wreaking wreath wreathe
wreathed wreathing wren wrench wrenched wrested wrestle wrestled wrestler wrestling wriggle
wriggled wriggling wriggly wringer wrinkle wrinkled wrinkling wrinkly wrist wristband wristwatch
writ write writer writing written wrongdoer wrote wroth wrought wryly wryness xenon xylem xylophone
yacht yachted yachting yachtsman yahoo yak yakked yakking yam yammer yammering yap yapped yapping
yard yardage yardarm yardstick yarmulke yarn yaw yawing yawl yawn yawned yawner yawning yea yeah
year yearbook yearling yearly yearn yearned yearning yeast yeasty yell yelled yelling yellow
yellowing yellowish yellowy yelp yelped yelping yen yeoman yep yeshiva yessed yessing yest
yesterday yesteryear yet yeti yield yielded yielding yip yippee yipping yodel yoga yogi yoke yoked
yoking yon yonder you young younger youngest youngish youngster your yourself youth youthful yowl
yowled yowling yttrium yucca yule yuletide yum yummier yummiest yummy yup yuppie zaniness zany zap
zapped zapping zappy zeal zebra zebu zed zenith zephyr zeppelin zero zeroed zeroing zest zestful
zesty zeta zigzag zigzagged zigzagging zilch zillion zinc zing zinged zinger zingy zinnia zip
zipped zipper zippered zipping zippy zircon zirconium zither zodiac zodiacal zonal zonally zone
zoned zoning zonked zoo zoological zoologist zoology zoom zoomed zooming zucchini zwieback zygote
`
  .trim()
  .split(/\s+/);
